import { readRows } from './reply-fields.js'

const LIST_TIMEOUT_MS = 20_000

/** Returns the rows of a DVR server's JSON list. `listName` identifies the list in error messages. */
export async function fetchDvrList(http, url, listName, signal) {
    return readRows(await http.getJson(url, { signal, timeoutMs: LIST_TIMEOUT_MS }), listName)
}
