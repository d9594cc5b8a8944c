-- Keeps task_counts equal to a GROUP BY over tasks, also when a foreign key action changes them.
create function update_task_counts() returns trigger language plpgsql as $$
begin
  insert into task_counts (site_id, state, assignee_id, task_count)
  select delta.*
  from (
    values
      (old.site_id, old.state, old.assignee_id, -1),
      (new.site_id, new.state, new.assignee_id, 1)
  ) as delta (site_id, state, assignee_id, task_count)
  -- The join drops the null OLD or NEW row, and the rows of a site that is being deleted.
  join sites on sites.id = delta.site_id
  -- A fixed lock order prevents a deadlock between opposite moves.
  order by delta.state, delta.assignee_id
  on conflict (site_id, state, assignee_id)
    do update set task_count = task_counts.task_count + excluded.task_count;
  return null;
end
$$;
--> statement-breakpoint
create trigger tasks_count_insert_delete after insert or delete on tasks
  for each row execute function update_task_counts();
--> statement-breakpoint
create trigger tasks_count_update after update on tasks
  for each row
  when ((old.state, old.assignee_id) is distinct from (new.state, new.assignee_id))
  execute function update_task_counts();
--> statement-breakpoint
create function insert_former_member() returns trigger language plpgsql as $$
begin
  insert into former_members (site_id, user_id)
  select sites.id, old.user_id from sites where sites.id = old.site_id
  on conflict do nothing;
  return null;
end
$$;
--> statement-breakpoint
create trigger memberships_former_member after delete on memberships
  for each row
  when (old.user_id is not null)
  execute function insert_former_member();
