-- The values that the searchable fields of a task had and no longer have, newest first.
create function list_earlier_values(task tasks) returns text[] language plpgsql as $$
begin
  return array(
    select 'Earlier ' || type || ': ' || previous_value
    from task_events
    where site_id = task.site_id and task_id = task.id and previous_value <> ''
      and type in ('title', 'description', 'category', 'unit', 'room', 'reporter')
      and (type, previous_value) <> ('category', 'other')
      and previous_value is distinct from to_jsonb(task) ->> type
    group by type, previous_value
    order by max(sequence) desc);
end
$$;
--> statement-breakpoint
create or replace function index_record(task tasks) returns void language plpgsql as $$
begin
  perform upsert_search_entry(
    task.site_id, 'task', task.id, task.title,
    array[task.description, task.room, 'Reported by ' || task.reporter] || array(
      select value from task_events
      where site_id = task.site_id and task_id = task.id and type = 'comment'
      order by sequence) || list_earlier_values(task),
    keywords => nullif(task.category, 'other'), unit => task.unit, status => task.state,
    person_id => task.assignee_id, occurred_at => coalesce(task.completed_at, task.created_at),
    due_date => case when task.state <> 'complete' then task.due_date end);
end
$$;
--> statement-breakpoint
select index_record(tasks) from tasks where list_earlier_values(tasks) <> '{}';
--> statement-breakpoint
-- Word and Excel files that were stored before their text was extracted.
update file_texts set due_at = now(), attempt_count = 0
from documents
where (file_texts.site_id, record_type, record_id) = (documents.site_id, 'document', documents.id)
  and mime in (
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
