ALTER TABLE "cards" ADD COLUMN "fingerprint" text;
