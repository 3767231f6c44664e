CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"sequence" bigint NOT NULL,
	"checkpoint_nonce" text NOT NULL,
	"record_sequence" bigint NOT NULL,
	"used_bytes" bigint NOT NULL,
	"key_verifier" text,
	CONSTRAINT "accounts_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"account_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"nonce" text NOT NULL,
	CONSTRAINT "checkpoints_account_id_sequence_pk" PRIMARY KEY("account_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "file_deletions" (
	"directory" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"account_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"name" text NOT NULL,
	"byte_count" integer NOT NULL,
	CONSTRAINT "parts_account_id_record_id_name_pk" PRIMARY KEY("account_id","record_id","name")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"deletion_version" integer NOT NULL,
	"file_generation" integer NOT NULL,
	"byte_count" integer NOT NULL,
	"is_purged" boolean NOT NULL,
	"change_id" text NOT NULL,
	"ciphertext" text NOT NULL,
	CONSTRAINT "records_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "request_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"window_start" bigint NOT NULL,
	"request_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_account_id_sequence_index" ON "records" USING btree ("account_id","sequence") WHERE "records"."sequence" > 0;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");