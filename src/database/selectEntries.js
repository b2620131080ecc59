import {LOCAL_BYTES} from './cleanupPredicates';

/**
 * Returns `{assetId, bytes}` for each item of `source`, with local bytes. The
 * result is read as one JSON value, which is several times faster than rows.
 */
export async function selectEntries(database, {source, order, params = []}) {
  const {rows} = await database.execute(
    `SELECT json_group_array(json_object('assetId', assetId, 'bytes', bytes)) AS entries
     FROM (SELECT item.assetId, ${LOCAL_BYTES} AS bytes FROM ${source} ORDER BY ${order})`,
    params,
  );
  return JSON.parse(rows[0].entries);
}
