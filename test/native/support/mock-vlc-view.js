import { writeBytes } from 'expo-file-system'
import { Component } from 'react'
import { Platform } from 'react-native'

const POSITION_INTERVAL_MS = 250
const READ_AHEAD_MS = 430
// The test stream is below the ring file's minimum bitrate, so the file grows at exactly that rate.
const BYTES_PER_MS = 375
const DISABLE_TRACK = { id: -1, name: 'Disable' }

const getFileSize = () => writeBytes.mock.calls.reduce((total, [byteCount]) => total + byteCount, 0)

/** Sends the events of expo-libvlc-player 2.5.0's native view, in its order. */
export class MockVlcView extends Component {
    readOffset = READ_AHEAD_MS * BYTES_PER_MS
    isPlaying = true

    componentDidMount() {
        setTimeout(() => {
            this.props.onPlaying()
            const tracks = {
                audio: [DISABLE_TRACK, { id: 0x34 }, { id: 0x35 }],
                video: [DISABLE_TRACK, { id: 0x31 }],
                subtitle: [],
            }
            this.props.onFirstPlay({ length: 0, tracks: { audio: [], video: [], subtitle: [] } })
            this.props.onESAdded(tracks)
            this.props.onFirstPlay({ length: 0, tracks })
        })
        this.timer = setInterval(() => this.reportPosition(), POSITION_INTERVAL_MS)
    }

    componentWillUnmount() {
        clearInterval(this.timer)
    }

    reportPosition() {
        if (!this.isPlaying) return
        this.readOffset += POSITION_INTERVAL_MS * BYTES_PER_MS
        this.props.onTimeChanged({ time: this.readOffset / BYTES_PER_MS })
        this.props.onPositionChanged({ position: this.readOffset / getFileSize() })
    }

    async play() {
        this.isPlaying = true
        setTimeout(() => this.props.onPlaying(), 50)
    }

    async pause() {
        // Android's binding toggles.
        if (!this.isPlaying && Platform.OS === 'android') return this.play()
        this.isPlaying = false
        setTimeout(() => this.props.onPaused(), 50)
    }

    async seek(value, type) {
        if (type === 'position') this.readOffset = value * getFileSize() + READ_AHEAD_MS * BYTES_PER_MS
    }

    render() {
        return null
    }
}
