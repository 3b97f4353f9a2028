import type { DsmErrorCode } from "@homebay/dsm";
import type { ConnectionErrorCode } from "@homebay/shared";

const connection = {
  certificate_changed: "证书已更改，请核对后重新信任",
  certificate_untrusted: "证书已不受系统信任，请核对后重新信任",
  connection_lost: "连接中断，请重试",
  local_network_denied: "未获得本地网络权限，请在系统设置中允许家仓访问本地网络",
  redirected: "此地址被重定向到别处，请直接填写 DSM 的地址和端口",
  timeout: "连接超时，请确认 NAS 已开机，且手机能访问它所在的网络",
  tls_failed: "此端口未使用 HTTPS，请核对端口；DSM 的 HTTPS 端口默认为 5001",
  unreachable: "无法连接 NAS，请检查地址、端口和网络",
} as const satisfies Record<ConnectionErrorCode, string>;

const dsm = {
  account_disabled: "此账号已被停用，请联系管理员",
  account_locked: "登录失败次数过多，此账号已被锁定，请稍后再试或联系管理员",
  address_blocked:
    "此设备的 IP 地址已被 NAS 封锁，请管理员在 DSM 的“控制面板 > 安全性 > 帐户”中将它移出封锁列表",
  already_exists: "已有同名的文件或文件夹",
  api_missing: "NAS 未提供此功能，请确认相关套件已安装并启用",
  busy: "NAS 正忙，请稍后重试",
  cancelled: "操作已取消",
  destination_missing: "目的地文件夹不存在或无法写入，请重新选择",
  disk_full: "NAS 存储空间已满，请清理后重试",
  download_task_changed: "任务状态已改变，请查看最新的列表",
  download_task_limit: "下载任务数已达上限，请先移除一些任务",
  file_too_large: "文件超过了目标磁盘格式允许的大小",
  illegal_name: "名称含有 NAS 不允许的字符，请换一个名称",
  invalid_credentials: "用户名或密码错误",
  invalid_parameter: "NAS 不接受此请求，可能是 DSM 或套件的版本不受支持",
  invalid_response: "NAS 返回了无法识别的内容，请稍后重试",
  io_error: "NAS 读写硬盘时出错，请检查硬盘状态",
  login_not_permitted: "此账号无权使用 File Station，请管理员在 DSM 的“控制面板 > 权限”中授权",
  name_too_long: "名称太长，请缩短后重试",
  not_found: "文件或文件夹不存在，可能已被移动或删除",
  otp_invalid: "验证码错误，请输入最新的验证码",
  otp_required: "此账号已启用 2 步骤验证，请输入验证码",
  otp_setup_required: "此账号必须先在 DSM 网页中完成 2 步骤验证的设置",
  password_expired: "密码已过期，请先在 DSM 网页中更改密码，或联系管理员",
  permission_denied: "NAS 未授予此操作的权限",
  protected_path: "共享文件夹、个人主目录和回收站本身不能移动、重命名或删除",
  quota_exceeded: "已超出此账号的空间配额，请清理文件或联系管理员",
  read_only: "此位置为只读，无法写入",
  session_expired: "登录已过期，请重新登录",
  task_missing: "NAS 上的任务意外结束，请重试",
  tasks_running: "NAS 正在执行不宜中断的任务，请稍后再试",
  timeout: "连接超时，硬盘可能正在从休眠中唤醒，请重试",
  torrent_rejected: "NAS 无法读取此种子文件，请换一个文件",
  unknown: "NAS 未能完成此操作，请重试",
  upload_incomplete: "NAS 未收到完整的文件，请重新上传",
} as const satisfies Record<DsmErrorCode, string>;

export const errors = {
  connection,
  dsm,
  withErrorNumber: "{{message}}（错误代码 {{errorNumber}}）",
  replyLost: "没有收到 NAS 的回复，更改可能已经生效，请先查看列表",
  storageWriteFailed: "无法保存到手机，请检查剩余存储空间",
  unexpected: "出现意外错误，请重试",
} as const;
