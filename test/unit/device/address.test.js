import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { isPrivateAddress, parseAddress } from '../../../src/device/address.js'
import { rebuildReportedUrl } from '../../../src/device/reported-url.js'
import { checkProperty } from '../../support/property.js'

const TYPED_ADDRESSES = [
    ' 192.168.1.40\n',
    '192. 168. 1. 40',
    'HTTP://192.168.1.40/',
    'https://192.168.1.40/lineup.html?a=1',
    '192,168,1,40',
    '192.168.001.040',
    '192.168.1.40.',
    '１９２．１６８．１．４０',
    '\u202a192.168.1.40\u202c',
]
for (const text of TYPED_ADDRESSES) {
    test(`${JSON.stringify(text)} is read as the clean address`, () =>
        assert.deepEqual(parseAddress(text), { ip: '192.168.1.40', port: null }))
}

test('a port is kept', () => assert.deepEqual(parseAddress('http://10.0.0.5:8089/admin'), { ip: '10.0.0.5', port: 8089 }))

for (const text of [
    '',
    '192.168.1.300',
    '192.168.1',
    '192.168.1.4.5',
    'tuner.example',
    '10.0.0.1:0',
    '10.0.0.1:70000',
    '10.0.0.1@8.8.8.8',
    '192.168.1.1 80',
    '1'.repeat(10_000),
]) {
    test(`${JSON.stringify(text.slice(0, 20))} is not an address`, () =>
        assert.throws(() => parseAddress(text), { code: 'invalid-address' }))
}

for (const text of ['8.8.8.8', '127.0.0.1', '169.254.1.1', '172.15.0.1', '172.32.0.1', '192.169.0.1']) {
    test(`${text} is not a home address`, () => assert.throws(() => parseAddress(text), { code: 'public-address' }))
}

for (const host of ['192.168.9.9', '0.0.0.0', '169.254.3.4', 'localhost', 'hdhr-10a1b2c4.local', '[fe80::1]']) {
    test(`a URL on ${host} is rebuilt on the address that answered`, () => {
        assert.equal(
            rebuildReportedUrl(`http://${host}:5004/auto/v2.1?x=1`, '10.0.0.5'),
            'http://10.0.0.5:5004/auto/v2.1?x=1',
        )
    })
}

for (const url of [
    'http://api.example.com/lineup',
    'http://8.8.8.8/v',
    'file:///etc/hosts',
    'javascript:alert(1)',
    '/relative',
    42,
]) {
    test(`the reported URL ${url} is dropped`, () => assert.equal(rebuildReportedUrl(url, '10.0.0.5'), null))
}

test('credentials are removed from a reported URL', () => {
    assert.equal(
        rebuildReportedUrl('http://user:secret@10.0.0.5/lineup.json?DeviceAuth=SECRET', '10.0.0.5'),
        'http://10.0.0.5/lineup.json',
    )
})

test('a rebuilt URL never leaves the address that answered', () => {
    checkProperty(
        [fc.string({ unit: fc.constantFrom('/', '\\', '@', ':', '.', '#', '?', '8.8.8.8', '10.0.0.9', 'a') })],
        (text) => {
            const url = rebuildReportedUrl(`http://${text}`, '10.0.0.5')
            assert.ok(url === null || (new URL(url).hostname === '10.0.0.5' && isPrivateAddress(new URL(url).hostname)))
        },
    )
})
