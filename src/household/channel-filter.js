/** Ignores case and accents, and takes "7-1" or "7,1" for "7.1". */
function normalizeForSearch(text) {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/(\d)[-,](?=\d|$)/g, '$1.')
        .toLowerCase()
}

/** Returns the channels whose number and name contain every word of `filterText`. */
export function filterChannels(channels, filterText) {
    const words = normalizeForSearch(filterText).split(/\s+/).filter(Boolean)
    if (words.length === 0) return channels
    return channels.filter(({ number, name }) => {
        const searchText = normalizeForSearch(`${number} ${name}`)
        return words.every((word) => searchText.includes(word))
    })
}
