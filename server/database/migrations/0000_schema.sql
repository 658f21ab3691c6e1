CREATE TABLE "attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"seed" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"mail_due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text,
	"biometric_required" boolean DEFAULT true NOT NULL,
	"default_payment_method_id" text,
	"preferred_fuel" text DEFAULT 'E10' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	"erase_due_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "processes" (
	"id" text PRIMARY KEY NOT NULL,
	"alive_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_links" (
	"station_id" text PRIMARY KEY NOT NULL,
	"connection_id" text NOT NULL,
	"process_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"purchase_kind" text NOT NULL,
	"purchase_id" text NOT NULL,
	"station_id" text NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"resolution" jsonb
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"method_id" text NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"order_id" text NOT NULL,
	"return_url" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_links" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"setup_token" text NOT NULL,
	"return_url" text,
	"used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payment_links_setup_token_unique" UNIQUE("setup_token")
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"type" text NOT NULL,
	"label" text NOT NULL,
	"vault_token" text,
	"created_at" timestamp with time zone NOT NULL,
	"erase_due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"purchase_id" text NOT NULL,
	"attempt" integer NOT NULL,
	"user_id" text NOT NULL,
	"method_id" text NOT NULL,
	"method_type" text NOT NULL,
	"approval_id" text,
	"idempotency_key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"intent" text NOT NULL,
	"state" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"captured_cents" integer NOT NULL,
	"order_id" text,
	"authorisation_id" text,
	"capture_id" text,
	"refund_id" text,
	"refusal" jsonb,
	"call" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"captured_at" timestamp with time zone,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "payments_capture_within_hold" CHECK (captured_cents between 0 and amount_cents and (call ->> 'cents')::int <= amount_cents)
);
--> statement-breakpoint
CREATE TABLE "trail" (
	"purchase_id" text NOT NULL,
	"version" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lines" jsonb NOT NULL,
	CONSTRAINT "trail_purchase_id_version_pk" PRIMARY KEY("purchase_id","version")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" text PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "receipts_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text,
	"kind" text NOT NULL,
	"source_id" text NOT NULL,
	"station_id" text NOT NULL,
	"station_name" text NOT NULL,
	"seller" jsonb NOT NULL,
	"product_name" text NOT NULL,
	"pump_number" integer,
	"fuel" text,
	"millilitres" integer,
	"price_mills" integer,
	"gross_cents" integer NOT NULL,
	"vat_cents" integer NOT NULL,
	"vat_rate" integer NOT NULL,
	"method_type" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"refunded_at" timestamp with time zone,
	"email_status" text DEFAULT 'PENDING' NOT NULL,
	"email_due_at" timestamp with time zone,
	"mileage_km" integer,
	"vehicle" text,
	"note" text,
	CONSTRAINT "receipts_one_a_sale" UNIQUE("source_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"station_id" text NOT NULL,
	"version" integer NOT NULL,
	"incidents" jsonb NOT NULL,
	"refund_ordered" boolean NOT NULL,
	"due_at" timestamp with time zone,
	"station_name" text NOT NULL,
	"till_method" text NOT NULL,
	"pump_number" integer NOT NULL,
	"prepay_cents" integer NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"authorised_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"deadline_at" timestamp with time zone,
	"heard_at" timestamp with time zone NOT NULL,
	"cancel" text,
	"cancel_too_late" boolean NOT NULL,
	"end_reason" text,
	"release_refusal" text,
	"flow" jsonb,
	"sale" jsonb,
	"till" text,
	"written_off" boolean NOT NULL,
	"dialogue" jsonb NOT NULL,
	"reserves_pump" boolean NOT NULL,
	"occupies_driver" boolean NOT NULL,
	"unpaid_cents" integer NOT NULL,
	"settled" boolean NOT NULL,
	"station_due_at" timestamp with time zone,
	"leased_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "prices" (
	"station_id" text NOT NULL,
	"fuel" text NOT NULL,
	"price_mills" integer,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "prices_station_id_fuel_pk" PRIMARY KEY("station_id","fuel")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"station_id" text PRIMARY KEY NOT NULL,
	"seller" jsonb NOT NULL,
	"till_method" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_keys" (
	"station_id" text PRIMARY KEY NOT NULL,
	"access_key" text NOT NULL,
	"secret_hash" text NOT NULL,
	CONSTRAINT "station_keys_access_key_unique" UNIQUE("access_key")
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" text PRIMARY KEY NOT NULL,
	"brand" text NOT NULL,
	"name" text NOT NULL,
	"street" text NOT NULL,
	"postcode" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb,
	"pump_count" integer
);
--> statement-breakpoint
CREATE TABLE "wash_programmes" (
	"id" text PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"name" text NOT NULL,
	"price_cents" integer NOT NULL,
	"validity_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "washes" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"station_id" text NOT NULL,
	"version" integer NOT NULL,
	"incidents" jsonb NOT NULL,
	"refund_ordered" boolean NOT NULL,
	"due_at" timestamp with time zone,
	"station_name" text NOT NULL,
	"programme_id" text NOT NULL,
	"programme_name" text NOT NULL,
	"validity_days" integer NOT NULL,
	"code" text NOT NULL,
	"qr_payload" text NOT NULL,
	"reserves_code" boolean NOT NULL,
	"purchased_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"redeemed_at" timestamp with time zone,
	"redemption_id" text,
	CONSTRAINT "washes_qr_payload_unique" UNIQUE("qr_payload")
);
--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_links" ADD CONSTRAINT "payment_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prices" ADD CONSTRAINT "prices_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_keys" ADD CONSTRAINT "station_keys_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wash_programmes" ADD CONSTRAINT "wash_programmes_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feedback_user" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "password_resets_mail_due" ON "password_resets" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_expiry" ON "tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_erase_due" ON "users" USING btree ("erase_due_at") WHERE erase_due_at is not null;--> statement-breakpoint
CREATE INDEX "incidents_open" ON "incidents" USING btree ("opened_at") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "payment_methods_user" ON "payment_methods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payment_methods_erase_due" ON "payment_methods" USING btree ("erase_due_at") WHERE erase_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_attempt" ON "payments" USING btree ("purchase_id","attempt");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_a_key" ON "payments" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_an_approval" ON "payments" USING btree ("approval_id") WHERE approval_id is not null;--> statement-breakpoint
CREATE INDEX "receipts_user" ON "receipts" USING btree ("user_id","issued_at");--> statement-breakpoint
CREATE INDEX "receipts_issued" ON "receipts" USING btree ("issued_at");--> statement-breakpoint
CREATE INDEX "receipts_email_due" ON "receipts" USING btree ("email_due_at") WHERE email_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_a_pump" ON "sessions" USING btree ("station_id","pump_number") WHERE reserves_pump;--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_a_driver" ON "sessions" USING btree ("user_id") WHERE occupies_driver;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_unsettled" ON "sessions" USING btree ("user_id") WHERE not settled;--> statement-breakpoint
CREATE INDEX "sessions_due" ON "sessions" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "sessions_station_due" ON "sessions" USING btree ("station_id") WHERE station_due_at is not null;--> statement-breakpoint
CREATE INDEX "wash_programmes_station" ON "wash_programmes" USING btree ("station_id");--> statement-breakpoint
CREATE UNIQUE INDEX "washes_one_a_code" ON "washes" USING btree ("station_id","code") WHERE reserves_code;--> statement-breakpoint
CREATE INDEX "washes_code" ON "washes" USING btree ("station_id","code");--> statement-breakpoint
CREATE INDEX "washes_user" ON "washes" USING btree ("user_id","purchased_at");--> statement-breakpoint
CREATE INDEX "washes_due" ON "washes" USING btree ("due_at") WHERE due_at is not null;