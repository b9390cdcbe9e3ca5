import { expect } from '@playwright/test'
import { FRAME_MS } from '../../../dev/simulator/media/clip-catalog.js'
import { decodeFrameNumber } from '../../support/frame-code.js'

const SWIPE_STEP_COUNT = 4
const PICTURE_Y = 400

// Runs in the page. Records the pitch of the audio that is sent to the speakers.
function observeAudio() {
    const { start } = AudioBufferSourceNode.prototype
    AudioBufferSourceNode.prototype.start = function (...startArguments) {
        const samples = this.buffer.getChannelData(0)
        const crossingCount = samples.filter((sample, index) => sample < 0 !== samples[index - 1] < 0).length
        window.lastAudioFrequencyHz = crossingCount / 2 / this.buffer.duration
        start.apply(this, startArguments)
    }
}

// Runs in the page.
function readTopLumaLine() {
    const canvas = [...document.querySelectorAll('canvas')].at(-1)
    if (!canvas) return []
    const context = new OffscreenCanvas(canvas.width, 1).getContext('2d')
    context.drawImage(canvas, 0, -4)
    const { data } = context.getImageData(0, 0, canvas.width, 1)
    return Array.from(
        { length: canvas.width },
        (_, x) => 0.299 * data[4 * x] + 0.587 * data[4 * x + 1] + 0.114 * data[4 * x + 2],
    )
}

/** Drives the Player with real touch events, and reads the true position from the decoded picture. */
export class PlayerDriver {
    static async create(app) {
        await app.page.addInitScript(observeAudio)
        return Object.assign(new PlayerDriver(), {
            app,
            page: app.page,
            cdpSession: await app.page.context().newCDPSession(app.page),
        })
    }

    /** Launches the app and watches the first of `favoriteNumbers`. */
    async launchAndWatch(...favoriteNumbers) {
        await this.app.launch({ deviceKeys: ['antennaTuner'], favoriteNumbers })
        await this.app.tapControl(new RegExp(`^${favoriteNumbers[0]} `))
    }

    async getPictureMs() {
        return decodeFrameNumber(await this.page.evaluate(readTopLumaLine)) * FRAME_MS
    }

    getAudioFrequencyHz() {
        return this.page.evaluate(() => window.lastAudioFrequencyHz)
    }

    async getBehindLiveSec() {
        const bar = this.app.findControl('Playback position', 'slider')
        return bar.evaluate((element) => element.ariaValueMax - element.ariaValueNow)
    }

    async expectPictureToAdvance(durationMs = 500) {
        await expect.poll(() => this.getPictureMs(), { intervals: [50] }).toBeGreaterThan(0)
        const startMs = await this.getPictureMs()
        await expect
            .poll(() => this.getPictureMs(), { intervals: [50], timeout: durationMs + 15_000 })
            .toBeGreaterThan(startMs + durationMs)
    }

    async expectChannelPlaying(channelNumber) {
        const listStreamedNumbers = () => this.app.home.antennaTuner.listUsedTuners().flatMap((row) => row.VctNumber ?? [])
        await expect.poll(listStreamedNumbers).toEqual([channelNumber])
        await expect(this.app.findControl(new RegExp(`^Video, ${channelNumber} `), 'img')).toBeVisible()
        await this.expectPictureToAdvance()
    }

    /** Shows the overlay first if it has faded. */
    async tapOverlayControl(name, role) {
        await expect(async () => {
            if (!(await this.app.findControl('Close').isVisible())) await this.page.touchscreen.tap(195, PICTURE_Y)
            await this.app.findControl(name, role).tap({ timeout: 2000 })
        }).toPass({ timeout: 15_000 })
    }

    dispatchTouch(type, points = []) {
        return this.cdpSession.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: points.map(([x, y], id) => ({ x, y, id })),
        })
    }

    async swipeBetween([startX, startY], [endX, endY]) {
        await this.dispatchTouch('touchStart', [[startX, startY]])
        for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
            const progress = step / SWIPE_STEP_COUNT
            await this.dispatchTouch('touchMove', [
                [startX + (endX - startX) * progress, startY + (endY - startY) * progress],
            ])
        }
        // Lifting a moving finger starts a fling, and Chromium ignores a tap during one.
        await this.page.waitForTimeout(100)
        await this.dispatchTouch('touchEnd')
    }

    swipeLeft() {
        return this.swipeBetween([290, PICTURE_Y], [100, PICTURE_Y])
    }

    swipeRight() {
        return this.swipeBetween([100, PICTURE_Y], [290, PICTURE_Y])
    }

    async doubleTap(fingerCount) {
        const points = [
            [150, PICTURE_Y],
            [230, PICTURE_Y],
        ].slice(0, fingerCount)
        // Sent without waiting for each reply, so that a busy machine does not stretch the gesture.
        await Promise.all([1, 2].flatMap(() => [this.dispatchTouch('touchStart', points), this.dispatchTouch('touchEnd')]))
    }
}
