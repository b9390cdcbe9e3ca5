import { normalizeText } from './text.js'

export const MAX_TITLE_LENGTH = 255
export const MAX_SYNOPSIS_LENGTH = 2000

/** Builds a guide entry from unvalidated text. Times are UTC milliseconds; unreadable or missing text is null. */
export function createProgramme({ channelNumber, title, episodeTitle, synopsis, startAt, durationSec }) {
    return {
        channelNumber,
        title: normalizeText(title, MAX_TITLE_LENGTH),
        episodeTitle: normalizeText(episodeTitle, MAX_TITLE_LENGTH),
        synopsis: normalizeText(synopsis, MAX_SYNOPSIS_LENGTH),
        startAt,
        endAt: startAt + durationSec * 1000,
    }
}
