@import '../fonts.css';
@import '../../standIns/browser/standIns.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

.waiting {
  margin: auto;
  max-width: 300px;
  font: 18px/1.4 Outfit-Regular;
  text-align: center;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A desktop window shows the app at a phone's width. Containment keeps its dialogs inside. */
@media (width > 700px) {
  html {
    background: #8190a5;
  }
  body {
    width: 430px;
    margin: auto;
    background: white;
    contain: paint;
  }
}
