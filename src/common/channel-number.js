function parseNumberParts(channelNumber) {
    return (channelNumber.match(/\d+/g) ?? [Number.MAX_SAFE_INTEGER]).map(Number)
}

function compareNumberParts(firstParts, secondParts) {
    const index = firstParts.findIndex((part, partIndex) => part !== secondParts[partIndex])
    return index === -1 ? firstParts.length - secondParts.length : firstParts[index] - (secondParts[index] ?? -1)
}

/** Returns a copy of `channels`, sorted by the integer parts of their numbers: 20.2 before 20.10. */
export function sortByChannelNumber(channels) {
    return channels
        .map((channel) => ({ channel, parts: parseNumberParts(channel.number) }))
        .sort((first, second) => compareNumberParts(first.parts, second.parts))
        .map(({ channel }) => channel)
}
