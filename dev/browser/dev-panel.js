import { subscribe } from 'valtio/vanilla'
import { phoneState } from './simulated-phone.js'

/** Connects the panel in public/index.html, which is shown only in a desktop-sized window. */
export function connectDevPanel() {
    const panel = document.getElementById('dev-panel')
    for (const checkbox of panel.querySelectorAll('input')) {
        checkbox.checked = phoneState[checkbox.name]
        checkbox.addEventListener('change', () => (phoneState[checkbox.name] = checkbox.checked))
    }
    panel.querySelector('button').addEventListener('click', () => phoneState.incomingCallCount++)
    subscribe(phoneState, () => {
        if (!panel.open) return
        const lastAnnouncement = phoneState.announcements.at(-1) ?? 'none'
        panel.querySelector('output').textContent =
            `Haptics: ${phoneState.hapticCount}. Last announcement: ${lastAnnouncement}`
    })
}
