ALTER TABLE "events" ADD COLUMN "creation_key" text;--> statement-breakpoint
ALTER TABLE "teams" ADD COLUMN "creation_key" text;--> statement-breakpoint
CREATE UNIQUE INDEX "events_creation_key_index" ON "events" USING btree ("team_id","creation_key");