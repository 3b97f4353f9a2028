import type {
  PlanState,
  PlanStopReason,
  PlanWarningCode,
  StepErrorCode,
} from "@homebay/shared/companion";

const states = {
  draft: "待确认",
  running: "执行中",
  done: "已完成",
  partially_done: "部分完成",
  undone: "已撤销",
  discarded: "已放弃",
} as const satisfies Record<PlanState, string>;

const stopReasons = {
  step_failed: "有一步失败，后面的步骤没有执行",
  steps_skipped: "撤销时有步骤被跳过，这些文件没有移回",
  cancelled: "已按你的要求停止",
  session_expired: "登录状态中途失效，方案已暂停",
  nas_unreachable: "容器中途连不上 DSM，方案已暂停",
  interrupted: "容器中途停止或重启，方案已暂停",
} as const satisfies Record<PlanStopReason, string>;

const runErrors = {
  source_missing: "文件已不在原位置。请放回后继续，或让助手重拟方案",
  source_changed: "文件在拟定方案后被修改过，请让助手重拟方案",
  retained_copy_changed: "要保留的那一份已被移走或修改，此文件可能不再重复，请让助手重新查找",
  target_exists: "目标位置已有同名文件，请将它移开或重命名后继续",
  permission_denied: "NAS 未授予此操作的权限，请管理员授权后继续",
  no_space: "存储空间或配额已满，请腾出空间后继续",
  invalid_path: "名称太长、含有不允许的字符或位置不可用，请让助手重拟方案",
  outcome_unknown: "无法确定文件是否已移动，请在“文件”中查看这两个位置",
  interrupted: "这一步只做了一半，继续执行或撤销都会接着处理",
  nas_error: "NAS 未能完成这一步，请稍后继续",
} as const satisfies Record<StepErrorCode, string>;

const undoErrors = {
  source_missing: "文件已不在整理后的位置，已跳过",
  source_changed: "文件在整理后被修改过，已跳过。可在“文件”中手动移回",
  retained_copy_changed: runErrors.retained_copy_changed,
  target_exists: "原位置已有同名文件，已跳过",
  permission_denied: "NAS 未授予移回的权限，已跳过",
  no_space: "原位置的存储空间或配额已满，已跳过",
  invalid_path: "原位置已不可用，已跳过",
  outcome_unknown: "无法确定文件是否已移回，请在“文件”中查看这两个位置",
  interrupted: "这一步只撤销了一半，再次撤销会接着处理",
  nas_error: "NAS 未能移回此文件，已跳过",
} as const satisfies Record<StepErrorCode, string>;

const warningMessages = {
  widens_policy: "{{stepCount}} 个文件将移入隐私规则更宽松的文件夹，其内容此后可能发送给模型服务商",
  crosses_share: "{{stepCount}} 个文件将移到另一个共享文件夹，耗时更长，能访问它们的人也可能不同",
  changes_permissions: "{{stepCount}} 个文件将移入所有者或权限不同的文件夹，能访问它们的人可能改变",
} as const satisfies Record<PlanWarningCode, string>;

export const plans = {
  title: "整理方案",
  states: { ...states, undoing: "撤销中", partially_undone: "部分撤销", expired: "已过期" },
  stopReasons,
  stepErrors: { run: runErrors, undo: undoErrors },
  stopped: {
    run: "{{reason}}。可以继续执行，也可以撤销已完成的步骤",
    undo: "{{reason}}。再次撤销会处理剩下的步骤",
  },
  subtitle: "共 {{total}} 步 · {{time}}",
  expiresAt: "{{time}} 前有效",
  figures: { move: "移动", rename: "重命名", size: "大小" },
  progress: {
    run: "已完成 {{amount}} / {{total}} 步",
    undo: "已撤销 {{amount}} / {{total}} 步",
  },
  stateMessages: {
    draft: "只移动和重命名，可随时撤销",
    running: "方案在 NAS 上进行，关闭应用也不会中断",
    done: "整理完成，文件已在新位置",
    undone: "文件已回到原来的位置",
    discarded: "方案已放弃，文件没有变动",
  },
  warnings: {
    ...warningMessages,
    title: "执行前请确认",
    download: "{{stepCount}} 个文件属于下载任务“{{title}}”，移动后它将无法继续下载或做种",
    downloads:
      "{{stepCount}} 个文件属于“{{title}}”等 {{taskCount}} 个下载任务，移动后它们将无法继续下载或做种",
    downloadsUnchecked: "未能检查下载任务。如果方案中有正在下载或做种的文件，移动后任务会出错",
    remaining: "请先勾选上方的 {{warningCount}} 项提醒",
  },
  directories: {
    toCreate: "将新建 {{directoryCount}} 个文件夹",
    remaining: "新建的 {{directoryCount}} 个文件夹仍保留",
    unlisted: "另有 {{directoryCount}} 个未列出",
  },
  steps: {
    all: "全部步骤",
    showCurrent: "定位到第 {{number}} 步",
    skipped: "已跳过 {{skipped}}",
    marker: "第 {{number}} 步，{{status}}",
    statuses: {
      pending: "未执行",
      active: "进行中",
      done: "已完成",
      failed: "失败",
      undone: "已撤销",
      skipped: "已跳过",
    },
    source: "从 {{path}}",
    target: "到 {{path}}",
    hidden: "你已无权查看此文件",
    intermediatePath: "文件目前在 {{path}}",
    moreProblems: "另有 {{stepCount}} 步",
  },
  actions: {
    preview: "预览方案",
    open: "查看方案",
    run: "执行 {{total}} 步",
    discard: "放弃",
    stop: "停止",
    stopping: "正在停止",
    resume: "继续执行",
    undo: "撤销",
    undoAgain: "再次撤销",
    showInFiles: "在“文件”中查看",
  },
  undo: {
    title: "撤销“{{title}}”？",
    description:
      "将按相反顺序把文件移回原位置。原位置已有同名文件时会跳过，不会覆盖；新建的文件夹会保留。",
    confirm: "确认撤销",
  },
  expired: {
    title: "方案已过期",
    description: "未执行的方案只保留 24 小时，请让助手重新拟定",
  },
  history: {
    emptyTitle: "暂无整理记录",
    emptyDescription: "让助手整理文件后，可以在这里查看和撤销",
    openAsk: "打开助手",
  },
} as const;
