import { sql } from 'kysely';

const ALWAYS = `'2000-01-01Z'::timestamptz`;
const ANNOUNCED = `e.status <> 'draft' and not e.retired`;

/**
 * Everywhere that an upload's address can be saved: the text that may hold it, and the moment from which that
 * use lets fans fetch it (null for never). A file that is in none of these is private, and is swept away.
 */
const USES = [
  `select floor_plan_url, ${ALWAYS} from venues`,
  `select image_url, ${ALWAYS} from menu_items`,
  `select concat(artwork_url, description), case when ${ANNOUNCED} then ${ALWAYS} end from events e`,
  `select concat(o.image_url, o.body),
     case when e.id is null or (${ANNOUNCED}) then coalesce(o.starts_at, ${ALWAYS}) end
   from offers o left join events e on e.id = o.event_id where not o.retired`,
  `select image_url, case when z.published and ${ANNOUNCED} then ${ALWAYS} end
   from quiz_questions q join quizzes z on z.id = q.quiz_id join events e on e.id = z.event_id`,
  `select cover_url, case when announced then ${ALWAYS} end from timed_exclusives`,
  `select concat(media_url, body), case when announced then coalesce(release_at, ${ALWAYS}) end
   from timed_exclusives`,
  `select a.body, a.published_at from articles a join venues v on v.id = a.venue_id where not v.retired`,
];

/** A query for each upload that is in use: its `id` as text, and the earliest `public_from`. */
export const mediaUses = sql.raw(`
  select address[1] as id, min(public_from) as public_from
  from (${USES.join(' union all ')}) as uses (mentions, public_from),
    regexp_matches(mentions, '/media/([0-9a-f-]{36})', 'g') as address
  group by 1
`);
