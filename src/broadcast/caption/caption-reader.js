import { TICKS_PER_MS } from '../media/pes.js'
import { Cea608Decoder } from './cea608-decoder.js'

export const CAPTION_CHANNELS = ['CC1', 'CC3']

/** Puts caption pairs into presentation order, decodes them, and reports each change of the displayed text. */
export class CaptionReader {
    constructor(onCaption) {
        this.onCaption = onCaption
        this.pendingPictures = []
        this.lastPts = 0
        this.fields = CAPTION_CHANNELS.map((channel) => ({ channel, decoder: new Cea608Decoder(), rowsJson: '[]' }))
    }

    push(pairs, pts, dts) {
        const pictures = this.pendingPictures
        if (pairs.length > 0) {
            let index = pictures.length
            while (index > 0 && pictures[index - 1].pts > pts) index--
            pictures.splice(index, 0, { pairs, pts })
        }
        // No later picture can be presented before this one's decode time.
        while (pictures.length > 0 && pictures[0].pts <= dts) this.decodePicture(pictures.shift())
    }

    flush() {
        for (const picture of this.pendingPictures.splice(0)) this.decodePicture(picture)
    }

    /** Clears the display at `pts`, because the erase command may have been lost in a discontinuity. */
    reset(pts) {
        this.flush()
        for (const field of this.fields) {
            field.decoder = new Cea608Decoder()
            this.reportRows(field, pts)
        }
    }

    decodePicture({ pairs, pts }) {
        for (const { fieldIndex, firstByte, secondByte } of pairs) {
            this.fields[fieldIndex].decoder.decodePair(firstByte, secondByte)
        }
        for (const field of this.fields) {
            if (field.decoder.hasDisplayChanged) this.reportRows(field, pts)
        }
    }

    reportRows(field, pts) {
        const rows = field.decoder.readDisplayedRows()
        const rowsJson = JSON.stringify(rows)
        if (rowsJson === field.rowsJson) return
        field.rowsJson = rowsJson
        this.lastPts = Math.max(this.lastPts, pts)
        this.onCaption({ channel: field.channel, timeMs: this.lastPts / TICKS_PER_MS, rows })
    }
}
