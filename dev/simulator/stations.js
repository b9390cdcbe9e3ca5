// Invented stations. One without a `genre` has no guide, and one without a `clipName` is radio.

const STEREO_AUDIO = [{ clipName: 'stereo', language: 'eng' }]
const MULTI_TRACK_AUDIO = [
    { clipName: 'surround', language: 'eng' },
    { clipName: 'secondLanguage', language: 'spa' },
    { clipName: 'description', language: 'eng', isDescription: true },
]
const AC4_AUDIO = [{ clipName: 'stereo', language: 'eng', codec: 'ac4' }]

export const STATION_FORMATS = {
    general: { genre: 'general', clipName: 'city', audio: MULTI_TRACK_AUDIO, captionMode: 'roll-up', videoLeadMs: 700 },
    nature: { genre: 'nature', clipName: 'mountains', audio: STEREO_AUDIO, captionMode: 'pop-on', videoLeadMs: 300 },
    film: { genre: 'film', clipName: 'space', audio: STEREO_AUDIO, captionMode: 'padding', videoLeadMs: 1000 },
    sport: { genre: 'sport', clipName: 'stadium', audio: MULTI_TRACK_AUDIO, captionMode: 'roll-up', videoLeadMs: 800 },
    travel: { genre: 'travel', clipName: 'harbour', audio: MULTI_TRACK_AUDIO, captionMode: 'pop-on', videoLeadMs: 500 },
    radio: { genre: 'radio', audio: STEREO_AUDIO },
}
const { general, nature, film, sport, travel, radio } = STATION_FORMATS

function createMultiplex(frequencyMhz, stations) {
    return stations.map((station, index) => ({
        ...station,
        frequencyHz: frequencyMhz * 1_000_000,
        transportStreamId: frequencyMhz,
        programNumber: index + 1,
    }))
}

export const ANTENNA_STATIONS = [
    ...createMultiplex(473, [
        { ...general, number: '2.1', name: 'KBAY-HD' },
        { ...nature, number: '2.2', name: 'Summit' },
        { ...film, number: '2.3', name: 'Orbit' },
    ]),
    ...createMultiplex(521, [
        { ...sport, number: '7.1', name: 'KGOL-HD' },
        { ...travel, number: '7.2', name: 'Coast' },
        { ...radio, number: '7.10', name: 'Bay FM' },
    ]),
    ...createMultiplex(587, [{ ...nature, number: '20.1', name: 'Civic', genre: null }]),
    ...createMultiplex(599, [{ ...sport, number: '107.1', name: 'KGOL-NG', genre: null, audio: AC4_AUDIO }]),
]

export const CABLE_STATIONS = [
    { ...general, number: '402', name: 'Metro News' },
    { ...sport, number: '415', name: 'Arena Sports' },
    { ...travel, number: '431', name: 'Voyage' },
    { ...nature, number: '448', name: 'Wild Earth' },
    { ...film, number: '501', name: 'Marquee', isProtected: true },
    { ...film, number: '502', name: 'Marquee Classics', isProtected: true },
]

export function createCaptureStation(captureBytes) {
    return { number: '99.1', name: 'Capture', frequencyHz: 605_000_000, captureBytes }
}
