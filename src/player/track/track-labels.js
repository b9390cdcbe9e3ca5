import { findLanguageName } from './language-names.js'

const LAYOUT_NAMES_BY_CHANNEL_COUNT = { 1: 'mono', 2: 'stereo', 6: '5.1', 8: '7.1' }
const LABELS_BY_CAPTION_CHANNEL = { CC1: 'Main language', CC3: 'Second language' }

export function getAudioLabel({ language, channelCount, isDescription, name }) {
    if (isDescription) return 'Audio description'
    const layoutName = LAYOUT_NAMES_BY_CHANNEL_COUNT[channelCount] ?? (channelCount > 2 ? 'surround' : '')
    return `${findLanguageName(language) ?? name ?? 'Main'} ${layoutName}`.trim()
}

export function getCaptionLabel({ id, language, name }) {
    return LABELS_BY_CAPTION_CHANNEL[id] ?? findLanguageName(language) ?? name ?? 'Subtitles'
}

/** Returns `{ id, label }` for each track. A repeated label gets a number. */
export function createTrackOptions(tracks, getLabel) {
    const labels = tracks.map(getLabel)
    return tracks.map(({ id }, index) => {
        const repeatCount = labels.slice(0, index).filter((label) => label === labels[index]).length
        return { id, label: repeatCount > 0 ? `${labels[index]} (${repeatCount + 1})` : labels[index] }
    })
}
