CREATE TABLE "alert_mails" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_item_id_inbox_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."inbox"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_mails_by_due" ON "alert_mails" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "inbox_by_age" ON "inbox" USING btree ("created_at");