CREATE TABLE "pairing_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"member_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pairing_codes_member_id_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "inbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text NOT NULL,
	"circle_id" uuid,
	"member_id" text,
	"subject_id" text,
	"actor_id" uuid,
	"text" text,
	"facts" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone,
	"seen_at" timestamp with time zone,
	CONSTRAINT "inbox_once" UNIQUE("user_id","kind","cause")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"version" integer NOT NULL,
	"first_version" integer NOT NULL,
	"member_id" text,
	"user_id" uuid,
	"reading_type" text,
	"listed_at" text COLLATE "C",
	"last_day" date,
	"data" text
);
--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "inbox_by_user" ON "inbox" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "inbox_by_circle" ON "inbox" USING btree ("circle_id");--> statement-breakpoint
CREATE INDEX "records_by_version" ON "records" USING btree ("circle_id","version");--> statement-breakpoint
CREATE INDEX "records_by_day" ON "records" USING btree ("circle_id","last_day","kind");--> statement-breakpoint
CREATE INDEX "records_in_lists" ON "records" USING btree ("circle_id","kind","listed_at","id") WHERE "records"."listed_at" is not null;--> statement-breakpoint
CREATE INDEX "readings_by_type" ON "records" USING btree ("member_id","reading_type","listed_at","version") WHERE "records"."reading_type" is not null;--> statement-breakpoint
CREATE INDEX "members_by_user" ON "records" USING btree ("user_id") WHERE "records"."user_id" is not null;