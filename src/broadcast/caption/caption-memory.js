import { CAPTION_ROW_COUNT } from '../../common/caption-grid.js'

/** One CEA-608 character grid. Each row is a string without trailing padding. */
export class CaptionMemory {
    constructor() {
        this.eraseAll()
    }

    eraseAll() {
        this.lines = new Array(CAPTION_ROW_COUNT).fill('')
    }

    writeCharacter(row, column, character) {
        const line = this.lines[row]
        this.lines[row] = line.slice(0, column).padEnd(column) + character + line.slice(column + 1)
    }

    eraseToEndOfRow(row, column) {
        this.lines[row] = this.lines[row].slice(0, column)
    }

    /** Moves the `rowCount` rows that end at `sourceRow` so that they end at `targetRow`, and erases all others. */
    moveRows(sourceRow, targetRow, rowCount) {
        const sourceLines = this.lines
        this.eraseAll()
        for (let distance = 0; distance < rowCount && distance <= Math.min(sourceRow, targetRow); distance++) {
            this.lines[targetRow - distance] = sourceLines[sourceRow - distance]
        }
    }

    /** Returns the rows that hold text, as `{ row, column, text }` with zero-based positions. */
    getRows() {
        const rows = []
        this.lines.forEach((line, row) => {
            const text = line && line.trim()
            if (text) rows.push({ row, column: line.indexOf(text), text })
        })
        return rows
    }
}
