-- The SQL counterpart of findAccountNumbers. Dates, phone numbers and labelled serial numbers are kept.
create or replace function mask_account_numbers(content text) returns text
language plpgsql immutable strict as $$
declare
  run_pattern constant text := '\d(?:[ \t\u00a0\u2009\u202f\u2013-]{0,3}\d){5,}';
begin
  content := regexp_replace(content, '\m(\d{1,2}-\d{1,4}/\d{3,4}|\d{4}(\.\d{4}){3})\M', '[hidden]', 'g');
  if content !~ run_pattern then
    return content;
  end if;
  return (
    select string_agg(
      preceding_text || case
        when run is null then ''
        when digit_count < 6 then run[1]
        when digit_count < 15 and label ~* '(\+|\m(phone|tel|mobile|cell|fax|call|text|serial|s/n|sn|model|part|sku|tracking|order|ticket|permit)( (number|no|me|us|on|at))*[ .:#]{0,4}[a-z]{0,3}-?)$' then run[1]
        when label ~* '\m(account|acct?|a/c|routing|aba|rtn|card|visa|mastercard|amex|iban|sort code|checking|savings)\M\D{0,20}$' then '[hidden]'
        -- The digits end an alphanumeric identifier, or are on the line below their label.
        when digit_count < 15 and label ~* '\m(serial|s/n|sn|model)( (number|no))?[\s.:#]{1,4}[a-z\d-]{0,16}$' then run[1]
        when digit_count < 8 or run[1] ~ '^((1[ -])?\d{3}[ -]\d{3}[ -]\d{4}|0\d{2,4} \d{3,4} ?\d{3,4})$' then run[1]
        else '[hidden]'
      end, '' order by part_index)
    from rows from (regexp_split_to_table(content, run_pattern), regexp_matches(content, run_pattern, 'g'))
        with ordinality as parts (preceding_text, run, part_index),
      right(preceding_text, 40) as label,
      length(regexp_replace(run[1], '\m((19|20)\d\d-[01]\d-[0-3]\d|[0-3]?\d-[0-3]?\d-(19|20)\d\d)\M|^20\d\d\D+20\d\d$|\D', '', 'g')) as digit_count
  );
end
$$;
--> statement-breakpoint
select reindex_record(table_name, site_id, record_id)
from search_entries
join (values
  ('photo', 'photos'), ('document', 'documents'), ('task', 'tasks'), ('issue', 'issues'),
  ('schedule', 'schedules'), ('service', 'service_entries'), ('inventoryItem', 'inventory_items'),
  ('contact', 'contacts'), ('bill', 'bills'), ('ledger', 'ledgers'), ('walkthrough', 'walkthroughs'), ('sop', 'sops')
) as record_tables (record_type, table_name) using (record_type)
where title || ' ' || body ~* '\m(serial|s/n|sn|model)\M.{1,27}\[hidden\]';
--> statement-breakpoint
-- Extracted text is stored masked, so a file is read again if a serial number or a texture may have been masked.
update file_texts set text = '', next_page_number = 1, attempt_count = 0, due_at = now()
where text ~* '\m(serial|s/n|sn|model)\M.{1,27}\[hidden\]'
  or (record_type = 'photo' and text ~ '(^|\n)\[hidden\]');
