CREATE TABLE "export_tickets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"locale" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"state" text NOT NULL,
	"account_id" text,
	"encrypted_tokens" text,
	"last_sync_at" timestamp (3) with time zone,
	"last_full_listing_at" timestamp (3) with time zone,
	"removed_ride_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "oauth_states" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_items" (
	"user_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"started_at" timestamp (3) with time zone,
	"version" text,
	"skip_reason" text,
	"is_pending" boolean DEFAULT true NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"listed_by_job_id" uuid,
	CONSTRAINT "platform_items_connection_id_kind_external_id_pk" PRIMARY KEY("connection_id","kind","external_id")
);
--> statement-breakpoint
CREATE TABLE "platform_syncs" (
	"import_job_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"phase" text NOT NULL,
	"page_number" integer DEFAULT 1 NOT NULL,
	"is_full_listing" boolean NOT NULL,
	"step_count" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"log" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text DEFAULT 'queued' NOT NULL,
	"file_name" text,
	"platform" text,
	"is_automatic" boolean DEFAULT false NOT NULL,
	"rides_added" integer DEFAULT 0 NOT NULL,
	"routes_added" integer DEFAULT 0 NOT NULL,
	"tiles_added" integer DEFAULT 0 NOT NULL,
	"processed_count" integer DEFAULT 0 NOT NULL,
	"total_count" integer,
	"skipped_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"error" text,
	"resumes_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "skipped_files" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "skipped_files_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"import_job_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"source" text NOT NULL,
	"platform" text,
	"external_id" text,
	"device_id" text,
	"title" text NOT NULL,
	"started_at_ms" bigint NOT NULL,
	"ended_at_ms" bigint NOT NULL,
	"distance_m" double precision NOT NULL,
	"bridged_distance_m" double precision NOT NULL,
	"duration_s" bigint NOT NULL,
	"polyline" text NOT NULL,
	"tile_visits" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"arrival_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rides_arrival_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"platform" text,
	"external_id" text,
	"device_ids" text[] NOT NULL,
	"title" text NOT NULL,
	"custom_title" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"distance_m" double precision NOT NULL,
	"duration_s" bigint NOT NULL,
	"new_tile_count" integer DEFAULT 0 NOT NULL,
	"polyline" text NOT NULL,
	CONSTRAINT "rides_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"recording_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text,
	"external_id" text,
	"started_at_ms" bigint NOT NULL,
	"bridged_distance_m" double precision NOT NULL,
	CONSTRAINT "tombstones_user_id_recording_id_pk" PRIMARY KEY("user_id","recording_id")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"recording_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"encoded_track" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"external_id" text,
	"name" text NOT NULL,
	"length_m" double precision NOT NULL,
	"coordinates" json NOT NULL,
	"turns" json NOT NULL,
	"tile_ids" integer[] NOT NULL,
	"polyline" text NOT NULL,
	"geometry_hash" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ride_tiles" (
	"user_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"x" smallint NOT NULL,
	"y" smallint NOT NULL,
	"ride_started_at" timestamp (3) with time zone NOT NULL,
	"visited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ride_tiles_user_id_x_y_ride_started_at_ride_id_pk" PRIMARY KEY("user_id","x","y","ride_started_at","ride_id")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"square_size" smallint NOT NULL,
	"square_x" smallint,
	"square_y" smallint,
	"total_tiles" integer NOT NULL,
	"encoded_tile_set" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tiles" (
	"user_id" uuid NOT NULL,
	"x" smallint NOT NULL,
	"y" smallint NOT NULL,
	"first_ride_id" uuid NOT NULL,
	"claimed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tiles_user_id_x_y_pk" PRIMARY KEY("user_id","x","y")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"google_subject" text,
	"locale" text NOT NULL,
	"goal_square" smallint DEFAULT 10 NOT NULL,
	"hr_upload_allowed" boolean DEFAULT false NOT NULL,
	"health_save_fields" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
CREATE TABLE "worker_pools" (
	"id" text PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "export_tickets" ADD CONSTRAINT "export_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_items" ADD CONSTRAINT "platform_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_items" ADD CONSTRAINT "platform_items_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_syncs" ADD CONSTRAINT "platform_syncs_import_job_id_import_jobs_id_fk" FOREIGN KEY ("import_job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_syncs" ADD CONSTRAINT "platform_syncs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_syncs" ADD CONSTRAINT "platform_syncs_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_files" ADD CONSTRAINT "skipped_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_files" ADD CONSTRAINT "skipped_files_import_job_id_import_jobs_id_fk" FOREIGN KEY ("import_job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_user_id_ride_id_rides_user_id_id_fk" FOREIGN KEY ("user_id","ride_id") REFERENCES "public"."rides"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_recording_id_recordings_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."recordings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_tiles" ADD CONSTRAINT "ride_tiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tiles" ADD CONSTRAINT "tiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "export_tickets_user_id_index" ON "export_tickets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_user_id_platform_index" ON "connections" USING btree ("user_id","platform");--> statement-breakpoint
CREATE INDEX "connections_platform_account_id_index" ON "connections" USING btree ("platform","account_id");--> statement-breakpoint
CREATE INDEX "oauth_states_user_id_index" ON "oauth_states" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "platform_items_user_id_index" ON "platform_items" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "platform_syncs_connection_id_index" ON "platform_syncs" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "platform_syncs_user_id_index" ON "platform_syncs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "import_jobs_user_id_created_at_index" ON "import_jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "skipped_files_user_id_index" ON "skipped_files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "skipped_files_import_job_id_index" ON "skipped_files" USING btree ("import_job_id");--> statement-breakpoint
CREATE INDEX "recordings_user_id_ride_id_index" ON "recordings" USING btree ("user_id","ride_id");--> statement-breakpoint
CREATE INDEX "recordings_user_id_started_at_ms_index" ON "recordings" USING btree ("user_id","started_at_ms");--> statement-breakpoint
CREATE INDEX "recordings_user_id_ended_at_ms_index" ON "recordings" USING btree ("user_id","ended_at_ms");--> statement-breakpoint
CREATE INDEX "recordings_user_id_external_id_index" ON "recordings" USING btree ("user_id","external_id");--> statement-breakpoint
CREATE INDEX "rides_user_id_started_at_id_index" ON "rides" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "rides_user_id_source_started_at_id_index" ON "rides" USING btree ("user_id","source","started_at","id");--> statement-breakpoint
CREATE INDEX "tracks_user_id_index" ON "tracks" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "routes_user_id_source_external_id_index" ON "routes" USING btree ("user_id","source","external_id");--> statement-breakpoint
CREATE INDEX "ride_tiles_user_id_ride_id_index" ON "ride_tiles" USING btree ("user_id","ride_id");--> statement-breakpoint
CREATE INDEX "tiles_user_id_first_ride_id_index" ON "tiles" USING btree ("user_id","first_ride_id");--> statement-breakpoint
CREATE INDEX "tiles_user_id_claimed_at_index" ON "tiles" USING btree ("user_id","claimed_at");