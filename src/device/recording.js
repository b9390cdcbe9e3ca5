import { removeDuplicates } from '../common/collection.js'
import { MAX_SYNOPSIS_LENGTH, MAX_TITLE_LENGTH } from '../common/programme.js'
import { normalizeText } from '../common/text.js'
import { readName } from './reply-fields.js'

const MAX_DATE_MS = 8.64e15

/** `recordedAt` (UTC milliseconds) and `durationSec` are null where unknown. */
export function createRecording(device, { title, episodeTitle, synopsis, channelNumber, recordedAt, ...fields }) {
    return {
        hlsUrl: null,
        ...fields,
        deviceId: device.id,
        title: normalizeText(title, MAX_TITLE_LENGTH),
        episodeTitle: normalizeText(episodeTitle, MAX_TITLE_LENGTH),
        synopsis: normalizeText(synopsis, MAX_SYNOPSIS_LENGTH),
        channelNumber: readName(channelNumber),
        recordedAt: recordedAt > 0 && recordedAt < MAX_DATE_MS ? recordedAt : null,
    }
}

export function sortRecordingsNewestFirst(recordings) {
    return removeDuplicates(recordings, ({ id }) => id).sort((first, second) => second.recordedAt - first.recordedAt)
}
