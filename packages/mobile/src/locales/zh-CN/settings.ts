export const settings = {
  title: "设置",
  servers: {
    title: "NAS",
    caption: "点按可修改地址和助手容器、查看证书指纹或移除",
    active: "当前",
  },
  biometrics: {
    title: "安全",
    label: "生物识别解锁",
    caption: "重新打开应用时不必输入密码；离开应用 {{minutes}} 分钟后自动锁定，传输不受影响",
    unavailable: "请先在系统设置中录入指纹或面容，并允许家仓使用",
    notVerified: "未能验证指纹或面容，设置没有更改",
  },
  lock: {
    title: "家仓已锁定",
    description: "验证指纹或面容后继续",
    usePassword: "退出登录，改用密码",
  },
  appearance: {
    title: "外观",
    options: { system: "跟随系统", light: "浅色", dark: "深色" },
  },
  cache: {
    title: "存储",
    clear: "清除缓存",
    caption: "清除图片缓存和分享时的临时副本，不影响已下载的文件和等待上传的文件",
    cleared: "缓存已清除",
  },
  about: {
    title: "关于",
    version: "版本 {{version}}",
    independence: "本应用为独立客户端，与 NAS 厂商无关联",
    privacy: "无广告，不收集任何数据",
  },
  signOut: {
    title: "退出“{{label}}”的登录？",
    description: "正在进行的传输和投屏会中断，NAS 上的下载任务不受影响。下次需要输入密码。",
    confirm: "退出",
  },
} as const;
