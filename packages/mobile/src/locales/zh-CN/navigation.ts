export const navigation = {
  tabs: {
    overview: "概览",
    files: "文件",
    media: "媒体",
    downloads: "下载",
    more: "更多",
  },
  runningDownloads: "有正在下载的任务",
  packageUpdates: "{{updateCount}} 个更新",
  more: {
    groups: { assistant: "查找与整理", nas: "NAS", app: "应用" },
    ask: "助手",
    askDescription: "用一句话查找、统计和整理文件",
    plans: "整理记录",
    privacy: "隐私规则",
    manage: "管理",
    manageDescription: "硬盘、日志、套件更新与电源",
    widgets: "小组件",
    settings: "设置",
  },
} as const;
