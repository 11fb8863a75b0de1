CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_jobs_apart"
  EXCLUDE USING gist ("provider_id" WITH =, int8range("busy_from", "busy_until") WITH &&)
  WHERE ("status" IN ('accepted', 'en_route', 'arrived', 'in_progress'));
--> statement-breakpoint
INSERT INTO "settings" DEFAULT VALUES;
