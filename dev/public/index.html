<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Rooftop</title>
        <link rel="icon" href="/static/assets/icon/icon.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                background: #000;
                color-scheme: dark;
            }
            body {
                display: flex;
                overflow: hidden;
            }
            #root {
                display: flex;
                flex: 1;
                min-width: 0;
            }
            #dev-panel {
                display: none;
                position: fixed;
                top: 8px;
                right: 8px;
                z-index: 1;
                max-width: 240px;
                padding: 8px 12px;
                background: #20263f;
                color: #ebebeb;
                font: 13px/1.8 system-ui;
            }
            #dev-panel label,
            #dev-panel output {
                display: block;
            }
            @media (min-width: 1000px) and (pointer: fine) {
                #dev-panel {
                    display: block;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <details id="dev-panel">
            <summary>Simulated phone</summary>
            <label><input type="checkbox" name="isOnWifi" /> Wi-Fi</label>
            <label><input type="checkbox" name="isScreenReaderEnabled" /> Screen reader</label>
            <button type="button">Incoming call</button>
            <output></output>
        </details>
    </body>
</html>
