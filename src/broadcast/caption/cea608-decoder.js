// Line 21 captions: CEA-608-E and 47 CFR 79.101. Colors, italics and underline are not kept.

import { CAPTION_COLUMN_COUNT, CAPTION_ROW_COUNT } from '../../common/caption-grid.js'
import { CaptionMemory } from './caption-memory.js'
import { getBasicCharacter, getExtendedCharacter, getSpecialCharacter } from './cea608-characters.js'

const Mode = { POP_ON: 'pop-on', PAINT_ON: 'paint-on', ROLL_UP: 'roll-up' }
const Command = {
    RESUME_CAPTION_LOADING: 0x20,
    BACKSPACE: 0x21,
    DELETE_TO_END_OF_ROW: 0x24,
    ROLL_UP_2_ROWS: 0x25,
    ROLL_UP_3_ROWS: 0x26,
    ROLL_UP_4_ROWS: 0x27,
    RESUME_DIRECT_CAPTIONING: 0x29,
    TEXT_RESTART: 0x2a,
    RESUME_TEXT_DISPLAY: 0x2b,
    ERASE_DISPLAYED_MEMORY: 0x2c,
    CARRIAGE_RETURN: 0x2d,
    ERASE_NON_DISPLAYED_MEMORY: 0x2e,
    END_OF_CAPTION: 0x2f,
}
const FIRST_CONTROL_BYTE = 0x10
const FIRST_PRINTABLE_BYTE = 0x20
const SECOND_DATA_CHANNEL_FLAG = 0x08
// Indexed by the low three bits of the first byte and bit 5 of the second.
const PREAMBLE_ROWS = [10, 10, 0, 1, 2, 3, 11, 12, 13, 14, 4, 5, 6, 7, 8, 9]

function hasOddParity(byte) {
    let parity = 0
    for (let bits = byte; bits !== 0; bits >>= 1) parity ^= bits & 1
    return parity === 1
}

/** Decodes the first data channel of one field: CC1 in field 1, CC3 in field 2. */
export class Cea608Decoder {
    constructor() {
        this.displayedMemory = new CaptionMemory()
        this.nonDisplayedMemory = new CaptionMemory()
        this.mode = null
        this.rollUpRowCount = 0
        this.row = CAPTION_ROW_COUNT - 1
        this.column = 0
        this.isChannelSelected = false
        this.isTextMode = false
        this.lastControlCode = null
        this.hasDisplayChanged = false
    }

    get isCaptioning() {
        return this.isChannelSelected && this.mode !== null && !this.isTextMode
    }

    /** Also clears `hasDisplayChanged`. */
    readDisplayedRows() {
        this.hasDisplayChanged = false
        return this.displayedMemory.getRows()
    }

    /** Takes two bytes as transmitted, with their parity bits. */
    decodePair(firstByteWithParity, secondByteWithParity) {
        const firstByte = firstByteWithParity & 0x7f
        const secondByte = secondByteWithParity & 0x7f
        if (firstByte === 0 && secondByte === 0) return
        if (!hasOddParity(firstByteWithParity) || !hasOddParity(secondByteWithParity)) return

        // Control codes are transmitted twice.
        const isControlCode = firstByte >= FIRST_CONTROL_BYTE && firstByte < FIRST_PRINTABLE_BYTE
        const code = (firstByte << 8) | secondByte
        const isRepeat = code === this.lastControlCode
        this.lastControlCode = isControlCode && !isRepeat ? code : null
        if (isRepeat) return

        if (isControlCode) {
            this.isChannelSelected = (firstByte & SECOND_DATA_CHANNEL_FLAG) === 0
            if (this.isChannelSelected && secondByte >= FIRST_PRINTABLE_BYTE) this.decodeControlCode(firstByte, secondByte)
        } else if (firstByte > 0 && firstByte < FIRST_CONTROL_BYTE) {
            // An XDS packet interrupts captions until the next control code.
            this.isChannelSelected = false
        } else if (this.isCaptioning) {
            if (firstByte >= FIRST_PRINTABLE_BYTE) this.writeCharacter(getBasicCharacter(firstByte))
            if (secondByte >= FIRST_PRINTABLE_BYTE) this.writeCharacter(getBasicCharacter(secondByte))
        }
    }

    decodeControlCode(firstByte, secondByte) {
        if (secondByte < 0x30 && (firstByte === 0x14 || firstByte === 0x15)) {
            this.executeCommand(secondByte)
        } else if (!this.isCaptioning) {
            return
        } else if (secondByte >= 0x40) {
            this.applyPreambleAddress(firstByte, secondByte)
        } else if (firstByte === 0x11) {
            // A mid-row style code occupies one cell.
            this.writeCharacter(secondByte < 0x30 ? ' ' : getSpecialCharacter(secondByte))
        } else if (firstByte === 0x12 || firstByte === 0x13) {
            // An extended character replaces the basic character that is sent before it as a fallback.
            this.eraseLastCharacter()
            this.writeCharacter(getExtendedCharacter(firstByte, secondByte))
        } else if (firstByte === 0x17 && secondByte <= 0x23) {
            this.column = Math.min(this.column + (secondByte & 0x03), CAPTION_COLUMN_COUNT - 1)
        }
    }

    executeCommand(command) {
        switch (command) {
            case Command.RESUME_CAPTION_LOADING:
                return this.setMode(Mode.POP_ON)
            case Command.RESUME_DIRECT_CAPTIONING:
                return this.setMode(Mode.PAINT_ON)
            case Command.ROLL_UP_2_ROWS:
            case Command.ROLL_UP_3_ROWS:
            case Command.ROLL_UP_4_ROWS:
                return this.startRollUp(command - Command.ROLL_UP_2_ROWS + 2)
            case Command.TEXT_RESTART:
            case Command.RESUME_TEXT_DISPLAY:
                this.isTextMode = true
                return
            case Command.ERASE_DISPLAYED_MEMORY:
                return this.eraseDisplayedMemory()
            case Command.ERASE_NON_DISPLAYED_MEMORY:
                return this.nonDisplayedMemory.eraseAll()
            case Command.END_OF_CAPTION:
                return this.swapMemories()
            default:
                if (this.isCaptioning) this.executeEditCommand(command)
        }
    }

    executeEditCommand(command) {
        if (command === Command.BACKSPACE) {
            this.eraseLastCharacter()
        } else if (command === Command.DELETE_TO_END_OF_ROW) {
            this.getWritableMemory().eraseToEndOfRow(this.row, this.column)
        } else if (command === Command.CARRIAGE_RETURN && this.mode === Mode.ROLL_UP) {
            this.getWritableMemory().moveRows(this.row, this.row - 1, this.rollUpRowCount - 1)
            this.column = 0
        }
    }

    setMode(mode) {
        this.mode = mode
        this.isTextMode = false
    }

    startRollUp(rowCount) {
        if (this.mode !== Mode.ROLL_UP) {
            this.eraseDisplayedMemory()
            this.nonDisplayedMemory.eraseAll()
            this.row = CAPTION_ROW_COUNT - 1
            this.column = 0
        }
        this.setMode(Mode.ROLL_UP)
        this.rollUpRowCount = rowCount
        this.moveRollUpWindow(this.row)
    }

    moveRollUpWindow(requestedBaseRow) {
        const baseRow = Math.max(requestedBaseRow, this.rollUpRowCount - 1)
        this.getWritableMemory().moveRows(this.row, baseRow, this.rollUpRowCount)
        this.row = baseRow
    }

    applyPreambleAddress(firstByte, secondByte) {
        const row = PREAMBLE_ROWS[((firstByte & 0x07) << 1) | ((secondByte >> 5) & 0x01)]
        if (this.mode === Mode.ROLL_UP) this.moveRollUpWindow(row)
        else this.row = row
        const hasIndent = secondByte & 0x10
        this.column = hasIndent ? (secondByte & 0x0e) * 2 : 0
    }

    eraseDisplayedMemory() {
        this.displayedMemory.eraseAll()
        this.hasDisplayChanged = true
    }

    swapMemories() {
        const loadedMemory = this.nonDisplayedMemory
        this.nonDisplayedMemory = this.displayedMemory
        this.displayedMemory = loadedMemory
        this.hasDisplayChanged = true
        this.setMode(Mode.POP_ON)
    }

    /** Also sets `hasDisplayChanged` if that memory is the displayed one. */
    getWritableMemory() {
        if (this.mode === Mode.POP_ON) return this.nonDisplayedMemory
        this.hasDisplayChanged = true
        return this.displayedMemory
    }

    writeCharacter(character) {
        const column = Math.min(this.column, CAPTION_COLUMN_COUNT - 1)
        this.getWritableMemory().writeCharacter(this.row, column, character)
        this.column = column + 1
    }

    eraseLastCharacter() {
        if (this.column === 0) return
        this.column--
        this.getWritableMemory().writeCharacter(this.row, this.column, ' ')
    }
}
