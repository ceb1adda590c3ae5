-- Up Migration

-- A point as the API returns it. It has no member_id, because that is the write credential.
-- The date pattern is numeric and the zone is fixed, so the result is immutable.
-- Letters such as č are escaped, because Node.js relays ASCII text without transcoding it.
CREATE FUNCTION format_group_point(
  id uuid, code text, display_name text, lat float8, lon float8, note text,
  created_at timestamptz, expires_at timestamptz
) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT string_agg(
    CASE WHEN octet_length(symbol) IN (2, 3) THEN '\u' || lpad(to_hex(ascii(symbol)), 4, '0')
    ELSE symbol END, '' ORDER BY symbol_index
  ) FROM (
    SELECT id, code, display_name AS "displayName", lat, lon, note,
      to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
      to_char(expires_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "expiresAt"
  ) AS fields,
  unnest(string_to_array(row_to_json(fields)::text, NULL))
    WITH ORDINALITY AS symbols (symbol, symbol_index)
$$;

CREATE TABLE group_points (
  id uuid NOT NULL,
  code text COLLATE "C" NOT NULL,
  member_id uuid NOT NULL,
  display_name text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  note text NOT NULL,
  sequence_number integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Serialized once per write, because every member reads the point 720 times in its lifetime.
  point_json text GENERATED ALWAYS AS (
    format_group_point(id, code, display_name, lat, lon, note, created_at, expires_at)
  ) STORED,
  PRIMARY KEY (code, id)
);

-- Returns the JSON of the saved point, or the JSON string "groupFull" or "superseded".
CREATE FUNCTION save_group_point(
  new_id uuid, new_code text, new_member_id uuid, new_display_name text, new_lat float8,
  new_lon float8, new_note text, new_sequence_number integer, lifetime_ms integer,
  max_point_count integer
) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  saved_json text;
BEGIN
  -- Serializes the writers of one group, so that concurrent inserts cannot pass the limit.
  PERFORM pg_advisory_xact_lock(hashtextextended(new_code, 0));
  IF max_point_count <= (
    SELECT count(*) FROM group_points WHERE code = new_code AND id <> new_id AND expires_at > now()
  ) THEN
    RETURN '"groupFull"';
  END IF;

  INSERT INTO group_points AS stored (
    id, code, member_id, display_name, lat, lon, note, sequence_number, created_at, expires_at
  ) VALUES (
    new_id, new_code, new_member_id, new_display_name, new_lat, new_lon, new_note,
    coalesce(new_sequence_number, 0), now(), now() + lifetime_ms * interval '1 millisecond'
  )
  ON CONFLICT (code, id) DO UPDATE SET
    display_name = excluded.display_name, lat = excluded.lat, lon = excluded.lon,
    note = excluded.note, sequence_number = excluded.sequence_number,
    created_at = excluded.created_at, expires_at = excluded.expires_at
  WHERE new_sequence_number IS NULL OR stored.sequence_number <= new_sequence_number
  RETURNING point_json INTO saved_json;
  RETURN coalesce(saved_json, '"superseded"');
END
$$;
