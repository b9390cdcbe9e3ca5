import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network'
import { subscribeToNetwork } from '../../src/phone/network.js'

test.each([
    ['WIFI', '192.168.1.23', { isOnLan: true, ipAddress: '192.168.1.23' }],
    ['ETHERNET', '0.0.0.0', { isOnLan: true, ipAddress: null }],
    ['VPN', '192.168.1.23', { isOnLan: true, ipAddress: '192.168.1.23' }],
    ['VPN', '0.0.0.0', { isOnLan: false, ipAddress: null }],
    ['CELLULAR', '192.168.1.23', { isOnLan: false, ipAddress: null }],
])('type %s with address %s gives %j', async (type, address, expectedNetwork) => {
    getNetworkStateAsync.mockResolvedValue({ type })
    getIpAddressAsync.mockResolvedValue(address)
    expect(await new Promise(subscribeToNetwork)).toEqual(expectedNetwork)
})
