@import "tailwindcss";
@import "uniwind";

@theme {
  --font-sans: "IBM Plex Sans";
  --font-mono: "IBM Plex Mono";

  --radius-tag: 4px;
  --radius-control: 8px;
  --radius-card: 12px;
}

/* Text colors reach 4.5:1 on canvas, surface, inset and their own 12% tint. */
@layer theme {
  :root {
    @variant light {
      --color-canvas: #f8f7f3;
      --color-surface: #fdfcf9;
      --color-inset: #e8e5dd;
      --color-divider: #d4cfc4;
      --color-field-border: #8a857c;
      --color-content: #3d3833;
      --color-content-secondary: #6a655d;
      --color-accent: #d97d2f;
      --color-on-accent: #151313;
      --color-accent-graphic: #c46c25;
      --color-accent-content: #98551c;
      --color-success: #496f2b;
      --color-warning: #7c6218;
      --color-danger: #ad4133;
      --color-info: #32699e;
    }

    @variant dark {
      --color-canvas: #151313;
      --color-surface: #1c1b1a;
      --color-inset: #282726;
      --color-divider: #393836;
      --color-field-border: #6b6964;
      --color-content: #cdccc3;
      --color-content-secondary: #b6b4ab;
      --color-accent: #d97d2f;
      --color-on-accent: #151313;
      --color-accent-graphic: #d97d2f;
      --color-accent-content: #d97d2f;
      --color-success: #81af6c;
      --color-warning: #ffca16;
      --color-danger: #d98678;
      --color-info: #5aa9d9;
    }
  }
}
