@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  --radius-card: 14px;
  --radius-touch: 12px;
}

/* Hex only: the certificate's image capture cannot read newer colour spaces. */
@layer theme {
  :root {
    @variant light {
      --background: #f2f2f6;
      --foreground: #1b1b20;
      --surface: #ffffff;
      --overlay: #ffffff;
      --backdrop: #00000066;
      --muted: #5f5f6a;
      --color-well: #76768a1f;
      --default: #e6e6ec;
      --default-foreground: #1b1b20;
      --segment: #ffffff;
      --separator: #e2e2e8;
      --border: #c9c9d2;
      --accent: #5a3fd1;
      --accent-foreground: #ffffff;
      --success: #096b32;
      --warning: #964900;
      --danger: #b71c24;
      --danger-foreground: #ffffff;
      --color-accent-wash: #e9e5fb;
      --color-success-wash: #dff2e5;
      --color-warning-wash: #fbedd0;
      --color-danger-wash: #fce4e4;
    }

    @variant dark {
      --background: #121214;
      --foreground: #f5f5f7;
      --surface: #1d1d21;
      --overlay: #1d1d21;
      --backdrop: #000000a6;
      --muted: #a3a3ae;
      --color-well: #8e8ea026;
      --default: #2e2e34;
      --default-foreground: #f5f5f7;
      --segment: #45454e;
      --separator: #2e2e34;
      --border: #45454e;
      --accent: #ab9bff;
      --accent-foreground: #17103a;
      --success: #52cc7a;
      --warning: #f2b544;
      --danger: #ff7b7b;
      --danger-foreground: #2b0708;
      --color-accent-wash: #2a2545;
      --color-success-wash: #173022;
      --color-warning-wash: #352a13;
      --color-danger-wash: #3a1d1f;
    }
  }
}

@layer base {
  #root * {
    font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, 'Segoe UI', sans-serif;
  } /* The certificate's image capture finds the baseline of text with an inline image of its own. */
  body > div > img {
    display: inline-block;
  }

  /* Pulling down refreshes a list, and must not reload the page as well. */
  html {
    overscroll-behavior-y: none;
  }

  body {
    background-color: var(--background);
  }
}
