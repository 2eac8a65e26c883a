CREATE INDEX "users_by_policy" ON "users" USING btree ("policy_number");--> statement-breakpoint
CREATE INDEX "circles_by_admin" ON "circles" USING btree ("admin_id");--> statement-breakpoint
CREATE INDEX "inbox_by_actor" ON "inbox" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "records_by_member" ON "records" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "requests_by_beneficiary" ON "service_requests" USING btree ("beneficiary_member_id");