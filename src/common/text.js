// eslint-disable-next-line no-control-regex -- control characters are what this pattern removes
const CONTROL_OR_WHITESPACE = /[\u0000-\u001f\u007f-\u009f\s]+/g

/** Returns `value` as one trimmed line of at most `maxLength` characters, or null if it holds no text. */
export function normalizeText(value, maxLength) {
    if (typeof value !== 'string' && typeof value !== 'number') return null
    return String(value).replace(CONTROL_OR_WHITESPACE, ' ').trim().slice(0, maxLength) || null
}
