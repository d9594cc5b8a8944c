CREATE TABLE "one_time_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"pending_profile" jsonb
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"account_type" text NOT NULL,
	"password_hash" text,
	"digest_time_zone" text,
	"last_digest_date" date,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assistant_messages" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "assistant_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"question_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"citations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sources" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_partial" boolean DEFAULT false NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "assistant_messages_site_id_id_pk" PRIMARY KEY("site_id","id"),
	CONSTRAINT "assistant_messages_question_unique" UNIQUE("site_id","user_id","question_id","role")
);
--> statement-breakpoint
CREATE TABLE "bill_series" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"due_day" smallint NOT NULL,
	"next_due_date" date NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "bill_series_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"payee" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"due_date" date NOT NULL,
	"pay_url" text,
	"account_last4" char(4),
	"recurring" boolean DEFAULT false NOT NULL,
	"series_id" uuid,
	"paid_at" timestamp(3) with time zone,
	CONSTRAINT "bills_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"trade" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "contacts_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"unit" text,
	"is_owner_only" boolean NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"byte_count" integer NOT NULL,
	"page_count" integer,
	"is_password_protected" boolean DEFAULT false NOT NULL,
	"added_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "documents_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "inventory_items" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"location" text NOT NULL,
	"qty" integer NOT NULL,
	"reorder_at" integer,
	"needs_reorder" boolean NOT NULL,
	"counted_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "inventory_items_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "issue_photos" (
	"site_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "issue_photos_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "issue_photos_site_id_record_id_photo_id_pk" PRIMARY KEY("site_id","record_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"unit" text,
	"occurred_on" date NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"action_taken" text NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	"past_resolutions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "issues_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "ledger_payments" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"ledger_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"allocations" jsonb NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ledger_payments_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "ledgers" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"payer_name" text NOT NULL,
	"unit" text,
	"start_month" text NOT NULL,
	"end_month" text,
	"opening_balance" numeric(14, 2) NOT NULL,
	"photo_id" uuid,
	"monthly_amount" numeric(14, 2) NOT NULL,
	"due_day" integer NOT NULL,
	"late_rule" jsonb,
	"terms_changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fee_overrides" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ledgers_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"unit" text,
	"interval_days" integer,
	"interval_weeks" integer,
	"interval_months" integer,
	"anchor_date" date NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"next_due" date NOT NULL,
	"last_serviced_at" date,
	CONSTRAINT "schedules_site_id_id_pk" PRIMARY KEY("site_id","id"),
	CONSTRAINT "schedules_one_interval" CHECK (num_nonnulls(interval_days, interval_weeks, interval_months) = 1)
);
--> statement-breakpoint
CREATE TABLE "service_entries" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"schedule_id" uuid,
	"schedule_revision" integer,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"unit" text,
	"serviced_at" date NOT NULL,
	"fulfilled_due_date" date,
	"serviced_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "service_entries_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "photo_batches" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	"photo_count" integer NOT NULL,
	CONSTRAINT "photo_batches_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "photo_counts" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"photo_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	"module" text DEFAULT 'photos' NOT NULL,
	"is_in_log" boolean GENERATED ALWAYS AS (module not in ('sops', 'ledger')) STORED NOT NULL,
	"unit" text,
	"caption" text DEFAULT '' NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"has_capture_time" boolean NOT NULL,
	"batch_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"original_id" uuid,
	"ancestor_ids" uuid[],
	"retake_of_id" uuid,
	"redacted" boolean DEFAULT false NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"sha256" text NOT NULL,
	"thumbhash" text NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	CONSTRAINT "photos_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_line" text NOT NULL,
	"response" json,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_site_id_user_id_key_pk" PRIMARY KEY("site_id","user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_texts" (
	"site_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"next_page_number" integer DEFAULT 1 NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp(3) with time zone,
	CONSTRAINT "file_texts_site_id_record_type_record_id_pk" PRIMARY KEY("site_id","record_type","record_id")
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "search_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"site_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"details" text,
	"unit" text,
	"status" text,
	"person_id" uuid,
	"occurred_at" timestamp(3) with time zone,
	"occurred_on" date,
	"due_date" date,
	"title_lexemes" "tsvector" NOT NULL,
	"lexemes" "tsvector" NOT NULL,
	CONSTRAINT "search_entries_record_unique" UNIQUE("site_id","record_type","record_id")
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"site_id" uuid NOT NULL,
	"word" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"modules" text[] NOT NULL,
	"invited_email" text NOT NULL,
	"invited_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "memberships_user_site_unique" UNIQUE("user_id","site_id"),
	CONSTRAINT "memberships_site_email_unique" UNIQUE("site_id","invited_email")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"units" text[] NOT NULL,
	"unit_renames" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"date_order" text NOT NULL,
	"encrypted_secret_notes" text,
	"trial_ends_at" timestamp(3) with time zone NOT NULL,
	"sub_plan" text,
	"paid_until" timestamp(3) with time zone,
	"granted_until" timestamp(3) with time zone,
	"is_renewing" boolean DEFAULT false NOT NULL,
	"product_slot" integer,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sop_steps" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"record_id" uuid NOT NULL,
	"step_index" integer NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	CONSTRAINT "sop_steps_site_id_record_id_id_pk" PRIMARY KEY("site_id","record_id","id")
);
--> statement-breakpoint
CREATE TABLE "sops" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sops_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"token" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"site_id" uuid,
	"product_id" text NOT NULL,
	"slot" integer NOT NULL,
	"plan" text NOT NULL,
	"renewal_plan" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"verified_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_token_pk" PRIMARY KEY("store","token")
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "former_members_site_id_user_id_pk" PRIMARY KEY("site_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "task_after_photos" (
	"site_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "task_after_photos_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "task_after_photos_site_id_record_id_photo_id_pk" PRIMARY KEY("site_id","record_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "task_counts" (
	"site_id" uuid NOT NULL,
	"state" text NOT NULL,
	"assignee_id" uuid,
	"task_count" integer NOT NULL,
	CONSTRAINT "task_counts_unique" UNIQUE NULLS NOT DISTINCT("site_id","state","assignee_id")
);
--> statement-breakpoint
CREATE TABLE "task_events" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"task_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "task_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"value" text,
	"previous_value" text,
	"actor_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "task_events_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_photos" (
	"site_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "task_photos_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "task_photos_site_id_record_id_photo_id_pk" PRIMARY KEY("site_id","record_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"category" text NOT NULL,
	"unit" text,
	"room" text,
	"reporter" text,
	"due_date" date,
	"assignee_id" uuid,
	"issue_id" uuid,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"completed_at" timestamp(3) with time zone,
	CONSTRAINT "tasks_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "todos" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"completed_at" timestamp(3) with time zone,
	CONSTRAINT "todos_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "walkthrough_segments" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"record_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "walkthrough_segments_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "walkthroughs" (
	"site_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"unit" text,
	"summary" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"finished_at" timestamp(3) with time zone,
	"pdf_key" text,
	"pdf_stored_at" timestamp(3) with time zone,
	"created_by" uuid NOT NULL,
	CONSTRAINT "walkthroughs_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_series" ADD CONSTRAINT "bill_series_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_series_id_fk" FOREIGN KEY ("site_id","series_id") REFERENCES "public"."bill_series"("site_id","id") ON DELETE set null (series_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_photos" ADD CONSTRAINT "issue_photos_record_id_fk" FOREIGN KEY ("site_id","record_id") REFERENCES "public"."issues"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_photos" ADD CONSTRAINT "issue_photos_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_payments" ADD CONSTRAINT "ledger_payments_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_payments" ADD CONSTRAINT "ledger_payments_ledger_id_fk" FOREIGN KEY ("site_id","ledger_id") REFERENCES "public"."ledgers"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_payments" ADD CONSTRAINT "ledger_payments_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE set null (photo_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE set null (photo_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_entries" ADD CONSTRAINT "service_entries_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_entries" ADD CONSTRAINT "service_entries_serviced_by_users_id_fk" FOREIGN KEY ("serviced_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_entries" ADD CONSTRAINT "service_entries_schedule_id_fk" FOREIGN KEY ("site_id","schedule_id") REFERENCES "public"."schedules"("site_id","id") ON DELETE set null (schedule_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_batches" ADD CONSTRAINT "photo_batches_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_batches" ADD CONSTRAINT "photo_batches_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_counts" ADD CONSTRAINT "photo_counts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_original_id_fk" FOREIGN KEY ("site_id","original_id") REFERENCES "public"."photos"("site_id","id") ON DELETE set null (original_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_retake_of_id_fk" FOREIGN KEY ("site_id","retake_of_id") REFERENCES "public"."photos"("site_id","id") ON DELETE set null (retake_of_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_texts" ADD CONSTRAINT "file_texts_entry_fk" FOREIGN KEY ("site_id","record_type","record_id") REFERENCES "public"."search_entries"("site_id","record_type","record_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_words" ADD CONSTRAINT "search_words_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sop_steps" ADD CONSTRAINT "sop_steps_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sop_steps" ADD CONSTRAINT "sop_steps_record_id_fk" FOREIGN KEY ("site_id","record_id") REFERENCES "public"."sops"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sop_steps" ADD CONSTRAINT "sop_steps_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE set null (photo_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sops" ADD CONSTRAINT "sops_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_after_photos" ADD CONSTRAINT "task_after_photos_record_id_fk" FOREIGN KEY ("site_id","record_id") REFERENCES "public"."tasks"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_after_photos" ADD CONSTRAINT "task_after_photos_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_counts" ADD CONSTRAINT "task_counts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_task_id_fk" FOREIGN KEY ("site_id","task_id") REFERENCES "public"."tasks"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_photos" ADD CONSTRAINT "task_photos_record_id_fk" FOREIGN KEY ("site_id","record_id") REFERENCES "public"."tasks"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_photos" ADD CONSTRAINT "task_photos_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_fk" FOREIGN KEY ("assignee_id","site_id") REFERENCES "public"."memberships"("user_id","site_id") ON DELETE set null (assignee_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_issue_id_fk" FOREIGN KEY ("site_id","issue_id") REFERENCES "public"."issues"("site_id","id") ON DELETE set null (issue_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walkthrough_segments" ADD CONSTRAINT "walkthrough_segments_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walkthrough_segments" ADD CONSTRAINT "walkthrough_segments_record_id_fk" FOREIGN KEY ("site_id","record_id") REFERENCES "public"."walkthroughs"("site_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walkthrough_segments" ADD CONSTRAINT "walkthrough_segments_photo_id_fk" FOREIGN KEY ("site_id","photo_id") REFERENCES "public"."photos"("site_id","id") ON DELETE set null (photo_id) ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walkthroughs" ADD CONSTRAINT "walkthroughs_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walkthroughs" ADD CONSTRAINT "walkthroughs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assistant_messages_user_index" ON "assistant_messages" USING btree ("user_id","site_id","sequence");--> statement-breakpoint
CREATE INDEX "bills_due_index" ON "bills" USING btree ("site_id","due_date","id");--> statement-breakpoint
CREATE INDEX "bills_unpaid_index" ON "bills" USING btree ("site_id","due_date","id") WHERE "bills"."paid_at" is null;--> statement-breakpoint
CREATE INDEX "bills_series_index" ON "bills" USING btree ("site_id","series_id","due_date");--> statement-breakpoint
CREATE INDEX "contacts_name_index" ON "contacts" USING btree ("site_id","name","id");--> statement-breakpoint
CREATE INDEX "documents_added_index" ON "documents" USING btree ("site_id","added_at","id");--> statement-breakpoint
CREATE INDEX "documents_file_index" ON "documents" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "documents_thumbnail_index" ON "documents" USING btree ("thumbnail_key");--> statement-breakpoint
CREATE INDEX "inventory_items_name_index" ON "inventory_items" USING btree ("site_id","name","id");--> statement-breakpoint
CREATE INDEX "issue_photos_photo_index" ON "issue_photos" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE INDEX "issues_occurred_index" ON "issues" USING btree ("site_id","status","occurred_on","created_at","id");--> statement-breakpoint
CREATE INDEX "issues_resolved_index" ON "issues" USING btree ("site_id","status","resolved_at","id");--> statement-breakpoint
CREATE INDEX "ledger_payments_ledger_index" ON "ledger_payments" USING btree ("site_id","ledger_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_payments_photo_index" ON "ledger_payments" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledgers_photo_index" ON "ledgers" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE INDEX "schedules_due_index" ON "schedules" USING btree ("site_id","next_due","id");--> statement-breakpoint
CREATE INDEX "service_entries_date_index" ON "service_entries" USING btree ("site_id","serviced_at","created_at","id");--> statement-breakpoint
CREATE INDEX "service_entries_schedule_index" ON "service_entries" USING btree ("site_id","schedule_id","serviced_at");--> statement-breakpoint
CREATE INDEX "photo_batches_uploaded_index" ON "photo_batches" USING btree ("site_id","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "photos_taken_index" ON "photos" USING btree ("site_id","taken_at","id");--> statement-breakpoint
CREATE INDEX "photos_unit_index" ON "photos" USING btree ("site_id","unit","taken_at","id") WHERE unit is not null;--> statement-breakpoint
CREATE INDEX "photos_no_unit_index" ON "photos" USING btree ("site_id","taken_at","id") WHERE unit is null;--> statement-breakpoint
CREATE INDEX "photos_batch_index" ON "photos" USING btree ("site_id","batch_id");--> statement-breakpoint
CREATE INDEX "photos_original_index" ON "photos" USING btree ("site_id","original_id") WHERE original_id is not null;--> statement-breakpoint
CREATE INDEX "photos_ancestors_index" ON "photos" USING gin ("ancestor_ids") WITH (fastupdate=off) WHERE ancestor_ids is not null;--> statement-breakpoint
CREATE INDEX "photos_retake_index" ON "photos" USING btree ("site_id","retake_of_id") WHERE retake_of_id is not null;--> statement-breakpoint
CREATE INDEX "photos_file_key_index" ON "photos" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "photos_thumbnail_key_index" ON "photos" USING btree ("thumbnail_key");--> statement-breakpoint
CREATE INDEX "rate_limits_reset_index" ON "rate_limits" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "file_texts_due_index" ON "file_texts" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "search_entries_occurred_index" ON "search_entries" USING btree ("site_id","record_type","occurred_at","id") WHERE occurred_at is not null;--> statement-breakpoint
CREATE INDEX "search_entries_unfinished_index" ON "search_entries" USING btree ("site_id") WHERE status not in ('complete', 'resolved', 'paid') or due_date is not null or record_type = 'ledger';--> statement-breakpoint
CREATE INDEX "search_entries_lexemes_index" ON "search_entries" USING gin ("site_id","record_type","lexemes") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_words_word_index" ON "search_words" USING btree ("site_id","word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "memberships_email_index" ON "memberships" USING btree ("invited_email");--> statement-breakpoint
CREATE INDEX "sop_steps_photo_index" ON "sop_steps" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE INDEX "sops_title_index" ON "sops" USING btree ("site_id","title","id");--> statement-breakpoint
CREATE INDEX "subscriptions_site_index" ON "subscriptions" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "subscriptions_owner_index" ON "subscriptions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "task_after_photos_photo_index" ON "task_after_photos" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE INDEX "task_events_task_index" ON "task_events" USING btree ("site_id","task_id","sequence");--> statement-breakpoint
CREATE INDEX "task_photos_photo_index" ON "task_photos" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE INDEX "tasks_issue_index" ON "tasks" USING btree ("site_id","issue_id") WHERE "tasks"."issue_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_due_index" ON "tasks" USING btree ("site_id",coalesce("due_date", date '9999-12-31'),"created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_unfinished_due_index" ON "tasks" USING btree ("site_id",coalesce("due_date", date '9999-12-31'),"created_at","id") WHERE "tasks"."state" <> 'complete';--> statement-breakpoint
CREATE INDEX "tasks_state_due_index" ON "tasks" USING btree ("site_id","state",coalesce("due_date", date '9999-12-31'),"created_at","id") WHERE "tasks"."state" <> 'complete';--> statement-breakpoint
CREATE INDEX "tasks_assignee_due_index" ON "tasks" USING btree ("site_id","assignee_id",coalesce("due_date", date '9999-12-31'),"created_at","id") WHERE "tasks"."state" <> 'complete';--> statement-breakpoint
CREATE INDEX "tasks_completion_index" ON "tasks" USING btree ("site_id","completed_at","id") WHERE "tasks"."state" = 'complete';--> statement-breakpoint
CREATE INDEX "tasks_assignee_index" ON "tasks" USING btree ("site_id","assignee_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "tasks_unit_index" ON "tasks" USING btree ("site_id","unit","state","assignee_id");--> statement-breakpoint
CREATE INDEX "todos_owner_index" ON "todos" USING btree ("site_id","owner_user_id","done","completed_at");--> statement-breakpoint
CREATE INDEX "walkthrough_segments_record_index" ON "walkthrough_segments" USING btree ("site_id","record_id","at");--> statement-breakpoint
CREATE INDEX "walkthrough_segments_photo_index" ON "walkthrough_segments" USING btree ("site_id","photo_id");--> statement-breakpoint
CREATE INDEX "walkthroughs_started_index" ON "walkthroughs" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "walkthroughs_pdf_key_index" ON "walkthroughs" USING btree ("pdf_key");