const DATE_TIME_OPTIONS = {
    time: { hour: 'numeric', minute: '2-digit' },
    day: { weekday: 'short', day: 'numeric', month: 'short' },
    date: { day: 'numeric', month: 'short', year: 'numeric' },
}
const formattersByKey = new Map()

// A formatter is slow to create but keeps the time zone it was created in, so the current offset is part of its key.
function formatDateTime(utcMs, formatName) {
    const key = `${formatName}:${new Date().getTimezoneOffset()}`
    if (!formattersByKey.has(key))
        formattersByKey.set(key, new Intl.DateTimeFormat(undefined, DATE_TIME_OPTIONS[formatName]))
    return formattersByKey.get(key).format(utcMs)
}

export const formatTime = (utcMs) => formatDateTime(utcMs, 'time')
export const formatDay = (utcMs) => formatDateTime(utcMs, 'day')
export const formatDate = (utcMs) => formatDateTime(utcMs, 'date')

export function formatTimeRange({ startAt, endAt }) {
    return `${formatTime(startAt)} to ${formatTime(endAt)}`
}

export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`
}

function splitDuration(durationMs) {
    const totalSeconds = Math.round(Math.abs(durationMs) / 1000)
    return { hour: Math.floor(totalSeconds / 3600), minute: Math.floor(totalSeconds / 60) % 60, second: totalSeconds % 60 }
}

/** "1:07", or "1:02:07" from an hour on. */
export function formatDuration(durationMs) {
    const { hour, minute, second } = splitDuration(durationMs)
    const padNumber = (number) => String(number).padStart(2, '0')
    return hour > 0 ? `${hour}:${padNumber(minute)}:${padNumber(second)}` : `${minute}:${padNumber(second)}`
}

/** "1 minute 7 seconds". */
export function formatDurationInWords(durationMs) {
    const nonZeroParts = Object.entries(splitDuration(durationMs)).filter(([, count]) => count > 0)
    return nonZeroParts.map(([unit, count]) => formatCount(count, unit)).join(' ') || '0 seconds'
}

export function formatChannelName({ number, name }) {
    return name === number ? number : `${number} ${name}`
}

/** Takes a programme or a recording. */
export function formatTitle({ title }) {
    return title ?? 'Title unavailable'
}

export function joinDetails(details) {
    return details.filter(Boolean).join(' · ')
}

/** Joins texts for a screen reader. Voice control needs the visible ones together and in their visible order. */
export function createLabel(texts) {
    return texts.filter(Boolean).join(', ').replaceAll(' · ', ', ')
}

/** A call sign or other short first word stays whole; otherwise the initials, or the first three letters. */
export function createMonogram(name) {
    const words = name
        .toUpperCase()
        .split(/[\s-]+/)
        .filter(Boolean)
        .map((word) => [...word])
    const [firstWord = []] = words
    if (firstWord.length <= 4) return firstWord.join('')
    return (words.length > 1 ? words.map(([initial]) => initial) : firstWord).slice(0, 3).join('')
}
