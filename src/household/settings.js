export const MIN_BUFFER_CAP_MIN = 10
export const MAX_BUFFER_CAP_MIN = 90
const CAPTION_STYLES = ['default', 'large', 'high-contrast']

export const DEFAULT_SETTINGS = {
    bufferCapMin: MAX_BUFFER_CAP_MIN,
    captionStyle: 'default',
    captionsOn: false,
    lastChannelId: null,
    previousChannelId: null,
}

const isOptionalId = (value) => value === null || typeof value === 'string'
const VALIDATORS_BY_SETTING = {
    bufferCapMin: (value) => Number.isInteger(value) && value >= MIN_BUFFER_CAP_MIN && value <= MAX_BUFFER_CAP_MIN,
    captionStyle: (value) => CAPTION_STYLES.includes(value),
    captionsOn: (value) => typeof value === 'boolean',
    lastChannelId: isOptionalId,
    previousChannelId: isOptionalId,
}

export function pickValidSettings(values) {
    const names = Object.keys(VALIDATORS_BY_SETTING).filter((name) => VALIDATORS_BY_SETTING[name](values[name]))
    return Object.fromEntries(names.map((name) => [name, values[name]]))
}
