import type { AskErrorCode, AskNotice, AskProgress } from "@homebay/shared/companion";
import { companion } from "./companion.ts";

const errors = {
  model_unauthorized: "模型服务商拒绝了密钥，请管理员核对容器的 MODEL_API_KEY",
  model_payment_required: "模型服务商的账户余额不足，请充值后重试",
  model_rate_limited: "请求过于频繁，被模型服务商限流，请稍后重试",
  model_timeout: "模型在 3 分钟内没有答完，请缩小范围后重试",
  model_unreachable: "容器连不上模型服务商，请确认 NAS 能访问它，或稍后重试",
  model_request_rejected: "模型服务商拒绝了请求，请管理员核对容器的 MODEL_NAME 和 MODEL_BASE_URL",
  model_invalid_response: "模型的回答为空或无法识别，请重试。如果反复出现，请管理员更换模型",
  malformed_tool_call: "模型没能正确调用查找工具，请换个说法，或请管理员改用支持工具调用的模型",
  tool_loop_limit: "这个请求的步骤太多，请拆成几句分别提问",
  session_expired: "处理期间登录状态失效，请重试",
  nas_unreachable: "处理期间容器与 DSM 的连接中断，请稍后重试",
  interrupted: "容器在处理期间停止或重启了，请重试",
  internal_error: companion.errors.internal_error,
} as const satisfies Record<AskErrorCode, string>;

const notices = {
  content_sent: "已将 {{amount}} 个{{kind}}文件的内容发送给模型服务商",
  content_blocked:
    "隐私规则不允许发送 {{amount}} 个{{kind}}文件的内容，只用了名称、大小和日期。管理员可以按文件夹开启",
  content_unreadable:
    "{{amount}} 个文件已损坏、格式不支持、不允许下载或被模型服务商拒绝，未能查看，请自行打开确认",
  vision_unavailable:
    "容器未配置视觉模型，{{amount}} 个图片或视频未能查看。请管理员设置 VISION_NAME",
  daily_transfer_limit: "24 小时内已发送 {{amount}} 个文件，达到上限，请明天再继续",
  dates_from_mtime: "{{amount}} 个文件没有拍摄日期，改用了修改时间，请留意日期是否准确",
  result_truncated: "符合条件的文件太多，只处理了前 {{amount}} 个。请按文件夹或日期缩小范围",
  plan_too_large: "方案会超过 {{amount}} 步，因此没有生成。请按文件夹或年份分批整理",
  index_incomplete: "{{amount}} 个共享文件夹还在建立索引，结果可能不全，请稍后再问一次",
  search_incomplete:
    "{{amount}} 秒内没有读完所有文件，结果可能不全。NAS 会在后台接着读，请稍后再问一次",
} as const satisfies Record<AskNotice["code"], string>;

const stages = {
  indexing: "正在更新索引…",
  thinking: "正在等待模型…",
  searching: "正在查找文件…",
  sizing: "正在统计大小…",
  comparing: "正在比较文件…",
  inspecting: "正在查看内容…",
  planning: "正在拟定方案…",
} as const satisfies Record<AskProgress["stage"], string>;

export const ask = {
  companion,
  errors,
  notices,
  stages,
  intro: {
    title: "用一句话查找和整理文件",
    description: "助手只能移动和重命名。方案由你确认后才执行，之后可以撤销。",
    examples: {
      search: "找去年春节的照片",
      sizes: "哪些文件夹最占空间",
      plan: "把素材按月整理",
    },
  },
  composer: {
    label: "向助手提问",
    placeholder: "想找什么，或整理什么？",
    send: "发送",
    stop: "停止回答",
    tooLong: "最多 {{limit}} 个字，已超出 {{excess}} 个",
    disclosure: "提问及文件的名称、大小和日期会发送给模型服务商",
  },
  reply: {
    pending: "正在处理…",
    disconnected: "连接恢复后会继续获取回答",
    cancelling: "正在停止…",
    cancelled: "已停止回答，文件没有变动",
    busy: "容器正在处理其他提问，请稍后重试",
    undelivered: "容器没有收到这条提问，或回答已过期，请重试",
    askAgain: "重新提问",
    openPrivacyRules: "隐私规则",
    openTransferLog: "查看记录",
  },
  coverage: {
    summary: "已查看 {{checkedCount}} / {{totalCount}} 个文件的内容",
    continue: "继续查看",
    continuePrompt: "继续查看其余的文件",
  },
  results: {
    files: "找到 {{amount}} 个文件",
    photos: "找到 {{amount}} 张照片",
    sizes: "空间占用",
    openInFiles: "在“文件”中打开",
    openInPhotos: "在“照片”中打开",
    openDirectoryHint: "打开所在的文件夹",
    viewPhoto: "查看 {{name}}",
    expired: "结果只保留 24 小时，现已过期",
    moved: "这些文件已不在原来的位置",
    someMoved: "有 {{fileCount}} 个文件已不在原来的位置，未列出",
    looseFiles: "未放入子文件夹的文件",
    year: "{{year}} 年",
    showMore: "再显示 {{groupCount}} 项",
    omittedGroups: "另有 {{groupCount}} 项较小，未列出",
  },
  newConversation: {
    action: "新对话",
    title: "开始新对话？",
    description: "助手将不再参考之前的提问，这台手机上的对话内容会被清空。整理记录不受影响。",
    confirm: "开始新对话",
  },
} as const;
