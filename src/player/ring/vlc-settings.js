// The measurements behind these values are in docs/playback.md.

// How much video the decoders hold ahead of the picture.
const EFFECTIVE_CACHING_MS = 240
// libVLC reads this much further ahead than its caching value.
const EXTRA_READ_AHEAD_MS = 130
// libVLC also needs a fixed number of bytes ahead of it (see vlc-read-cache.js). At 3 Mb/s they take 0.4 s to arrive;
// on an unpadded radio channel they would take 9 s.
const MIN_BITRATE = 3_000_000

/** `vlcProfile` is `{ fileCachingMs, options }`: the caching that this platform's libVLC applies, and its extra options. */
export function createRingVlcSettings({ fileCachingMs, options }) {
    const pcrAdvanceMs = Math.max(0, fileCachingMs - EFFECTIVE_CACHING_MS)
    return {
        options: ['--ts-seek-percent', `--file-caching=${fileCachingMs}`, ...options],
        remuxOptions: { pcrAdvanceMs, minBitrate: MIN_BITRATE },
        readAheadMs: fileCachingMs - pcrAdvanceMs + EXTRA_READ_AHEAD_MS,
    }
}
