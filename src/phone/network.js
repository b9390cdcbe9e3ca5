import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network'

const NO_ADDRESS = '0.0.0.0'
const LAN_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET]
const OFF_LAN_TYPES = [NetworkStateType.NONE, NetworkStateType.CELLULAR]

async function describeNetwork({ type }) {
    const address = await getIpAddressAsync().catch(() => NO_ADDRESS)
    const ipAddress = address === NO_ADDRESS ? null : address
    // A VPN can hide the transport. The address is that of the Wi-Fi or Ethernet interface, so it tells instead.
    const isOnLan = LAN_TYPES.includes(type) || (!OFF_LAN_TYPES.includes(type) && ipAddress !== null)
    return { isOnLan, ipAddress: isOnLan ? ipAddress : null }
}

/** Calls `listener({ isOnLan, ipAddress })` with the current state and on every change. Returns the unsubscriber. */
export function subscribeToNetwork(listener) {
    let latestUpdateId = 0

    async function reportState(stateOrPromise) {
        const updateId = ++latestUpdateId
        const network = await describeNetwork(await stateOrPromise)
        if (updateId === latestUpdateId) listener(network)
    }

    reportState(getNetworkStateAsync())
    const subscription = addNetworkStateListener(reportState)
    return () => {
        latestUpdateId++
        subscription.remove()
    }
}
