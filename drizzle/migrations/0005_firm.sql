ALTER TABLE "settings" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "currency" text;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "opening_hours" jsonb;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "closed_dates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "hours_answered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "settings" SET "currency" = (SELECT "currency" FROM "service_types" ORDER BY "position" LIMIT 1);
