import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export const haptics = {
    playLightImpact() {
        // Many tablets have no vibration motor, and the feedback is also shown on screen.
        impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
    },
}
