import assert from 'node:assert/strict'
import { test } from 'node:test'
import { inspectCapture } from '../../script/inspect-capture.js'
import { assertNear } from '../support/assertions.js'
import { splitIntoChunks } from '../support/streams.js'
import { readCapture } from './sample-files.js'

const SCRAMBLED_CAPTURE = 'dvb-multiplex-mostly-scrambled.ts'
// This text precedes its channel's first control code, so its mode is unknown. Like mux.js, the decoder drops it.
const MODELESS_LINES = ['RT QUESTION', 'pourrait']

const collapseSpaces = (text) => text?.replace(/\s+/g, ' ').trim() || null

function addMediaTests(fileName, report, { video, audio }) {
    for (const { codec, keyframePts } of video) {
        test(`${fileName}: codec and keyframes`, () => {
            const expectedTimesMs = keyframePts.map((pts) => Math.round((pts - keyframePts[0]) / 90))
            assert.deepEqual([report.video.codec, report.keyframesMs], [codec.replace('video', ''), expectedTimesMs])
        })
    }
    test(`${fileName}: audio tracks`, () => {
        const expectedTracks = audio.map(({ pid, codec, channels, language, dispositions }) => {
            return { pid, codec, channels, language, isDescription: dispositions.includes('visual_impaired') }
        })
        assert.deepEqual(report.audio, expectedTracks)
    })
}

function addCaptionTest(fileName, report, track, cues, firstKeyframeMs) {
    test(`${fileName}: ${track} captions`, () => {
        const captions = report.captions.filter((caption) => caption.track === track)
        assert.equal(captions.length > 0, cues.length > 0)
        for (const { lines, startPtsSec, endPtsSec } of cues) {
            const text = lines.filter((line) => !MODELESS_LINES.includes(line)).join('\n')
            if (text === '') continue
            // A roll-up line is complete at some time within its cue.
            const halfDurationMs = 500 * (endPtsSec - startPtsSec)
            const atMs = captions.find((caption) => caption.text === text)?.atMs
            assertNear(atMs + firstKeyframeMs, 1000 * startPtsSec + halfDurationMs, halfDurationMs + 100)
        }
    })
}

function addGuideTest(fileName, report, events) {
    test(`${fileName}: guide events`, () => {
        const expectedRows = events.map(({ channel, serviceId, startUtc, durationSec, title, titleHex }) => {
            // The one title given as bytes has only « and », which ISO 6937 and Latin-1 encode alike.
            const text = title ?? Buffer.from(titleHex, 'hex').toString('latin1')
            return [
                channel ?? serviceId,
                Date.parse(startUtc),
                Date.parse(startUtc) + durationSec * 1000,
                collapseSpaces(text),
            ].join()
        })
        const rows = report.programmes.map(({ channelNumber, startAt, endAt, title }) =>
            [channelNumber, Date.parse(startAt), Date.parse(endAt), title].join(),
        )
        assert.deepEqual(rows.sort(), expectedRows.sort())
    })
}

for (const [fileName, expected] of Object.entries(JSON.parse(readCapture('expected.json')))) {
    const fileNames = [expected.guide?.pairedWith, fileName].filter(Boolean)
    const report = await inspectCapture(splitIntoChunks(Buffer.concat(fileNames.map(readCapture)), 8192))

    test(`${fileName}: scrambling`, () => assert.equal(report.isScrambled, fileName === SCRAMBLED_CAPTURE))
    if (expected.audio && fileName !== SCRAMBLED_CAPTURE) addMediaTests(fileName, report, expected)
    if (expected.guide) addGuideTest(fileName, report, expected.guide.events)
    if (expected.captions) {
        const firstKeyframeMs = expected.video[0].keyframePts[0] / 90
        addCaptionTest(fileName, report, 'CC1', expected.captions.field1, firstKeyframeMs)
        addCaptionTest(fileName, report, 'CC3', expected.captions.field2, firstKeyframeMs)
    }
}

test('packets that the tuner flagged are counted as damaged', async () => {
    assert.equal((await inspectCapture([readCapture('dvb-eit-reception-errors.ts')])).damagedPackets, 9)
})
