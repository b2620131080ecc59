.phone {
  padding: 11px;
  border-radius: 50px;
  background: #050505;
  box-shadow:
    0 0 0 2px #4a4f4c,
    0 24px 60px #0005;
}
.phone .screen {
  border-radius: 39px;
}
.screen {
  position: relative;
  overflow: hidden;
  background: #121212;
  color: white;
}
.screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding: 4px 30px 0;
  font:
    14px PlusJakartaSans-SemiBold,
    sans-serif;
  pointer-events: none;
}
.home-indicator {
  position: absolute;
  inset: auto 33% 6px;
  height: 4px;
  border-radius: 2px;
  background: #fffc;
  pointer-events: none;
}
.scrim,
.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0009;
}
.home-screen {
  background: linear-gradient(160deg, #27496d, #142035);
}
.home-screen button {
  padding: 14px 22px;
  border-radius: 16px;
  background: #fff2;
  font-size: 15px;
}
.notification {
  position: absolute;
  inset: calc(var(--top-inset) + 4px) 10px auto;
  display: grid;
  padding: 14px 16px;
  border-radius: 20px;
  background: #eef0f6;
  color: #1b1c20;
  text-align: start;
}
.system-dialog {
  display: grid;
  gap: 4px;
  width: 88%;
  padding: 24px 20px 20px;
  border-radius: 28px;
  background: #eef0f6;
  color: #1b1c20;
  font:
    14px/1.4 system-ui,
    sans-serif;
  text-align: center;
}
.system-dialog h2 {
  margin: 0 0 12px;
  font-size: 18px;
  font-weight: 500;
  overflow-wrap: anywhere;
}
.system-dialog p {
  margin: 0 0 12px;
  color: #4a4d55;
}
.system-dialog .answer {
  padding: 14px;
  border-radius: 12px;
  background: #d6e0fb;
  font-weight: 500;
}
.ios .system-dialog {
  border-radius: 16px;
}
.ios .system-dialog .answer {
  border-top: 1px solid #0002;
  border-radius: 0;
  background: none;
  color: #0060df;
  font-size: 16px;
}
.thumbnails {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin-bottom: 14px;
}
.thumbnails img {
  width: 62px;
  height: 62px;
  border-radius: 10px;
  object-fit: cover;
}
.system-settings {
  margin-bottom: 12px;
}
.system-settings .field {
  display: block;
  text-align: start;
}
.system-settings .segments {
  background: white;
}
