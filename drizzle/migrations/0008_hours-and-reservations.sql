ALTER TABLE "provider_profiles" ADD COLUMN "withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "active_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "working_hours" jsonb;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "days_off" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "base_lat" double precision;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "base_lng" double precision;--> statement-breakpoint
CREATE TABLE "reservations" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"provider_id" uuid NOT NULL,
	"busy_from" bigint NOT NULL,
	"busy_until" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
