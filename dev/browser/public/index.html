<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Gidung</title>
        <link rel="icon" href="/favicon.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #1e1e1e;
                color-scheme: dark;
                word-break: keep-all;
            }
            #root {
                display: flex;
            }
            input,
            textarea {
                outline: none;
            }
            .toast {
                position: fixed;
                z-index: 10000;
                bottom: 100px;
                left: 50%;
                width: max-content;
                max-width: 80%;
                padding: 10px 16px;
                transform: translateX(-50%);
                border-radius: 20px;
                background: #e0e0e0;
                color: #1e1e1e;
                font:
                    14px Pretendard-Regular,
                    sans-serif;
                pointer-events: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
