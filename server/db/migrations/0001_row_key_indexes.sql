DROP INDEX "activities_account_id_index";--> statement-breakpoint
DROP INDEX "attachments_account_id_index";--> statement-breakpoint
DROP INDEX "contacts_account_id_index";--> statement-breakpoint
DROP INDEX "jobsites_account_id_index";--> statement-breakpoint
DROP INDEX "task_comments_task_id_index";--> statement-breakpoint
CREATE INDEX "activities_company_id_account_id_id_index" ON "activities" USING btree ("company_id","account_id","id");--> statement-breakpoint
CREATE INDEX "attachments_company_id_account_id_id_index" ON "attachments" USING btree ("company_id","account_id","id");--> statement-breakpoint
CREATE INDEX "contacts_company_id_account_id_id_index" ON "contacts" USING btree ("company_id","account_id","id");--> statement-breakpoint
CREATE INDEX "jobsites_company_id_account_id_id_index" ON "jobsites" USING btree ("company_id","account_id","id");--> statement-breakpoint
CREATE INDEX "task_comments_company_id_task_id_id_index" ON "task_comments" USING btree ("company_id","task_id","id");--> statement-breakpoint
CREATE INDEX "tasks_row_key" ON "tasks" USING btree ("company_id",coalesce("account_id", "id"),"id");