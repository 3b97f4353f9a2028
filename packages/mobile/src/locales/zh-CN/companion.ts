import type { ConnectionErrorCode } from "@homebay/shared";
import type { CompanionErrorCode } from "@homebay/shared/companion";

const responseErrors = {
  invalid_request: "容器不接受这次请求，请将应用和容器都更新到最新版本",
  session_expired:
    "你仍在登录状态，但 NAS 不接受容器转发的请求。请管理员核对容器的 NAS_URL，以及 DSM“控制面板 > 安全性”中的“信任的代理服务器”",
  session_address_mismatch:
    "DSM 的 IP 检查拦下了容器转发的请求。请管理员在“控制面板 > 安全性”中将 127.0.0.1 加入“信任的代理服务器”",
  forbidden: "NAS 未授予此操作的权限。助手需要 File Station 权限，修改隐私规则需要管理员账号",
  not_found: "容器上没有这条记录，可能已过期，请重新提问",
  invalid_state: "方案的状态已经改变，请按最新状态操作",
  expired: "结果和未执行的方案只保留 24 小时，请重新提问",
  operation_not_allowed: "方案有尚未确认的提醒，请勾选后再执行",
  busy: "容器正在执行另一个方案，或 NAS 仍在移动文件，请等它结束后再试",
  internal_error: "容器内部出错，请重试。如果反复出现，请在 Docker 套件中查看容器日志",
  nas_unreachable: "容器连不上 DSM，请管理员核对容器的 NAS_URL 和 NAS_CERT_SHA256",
} as const satisfies Record<CompanionErrorCode, string>;

const connectionErrors = {
  certificate_changed: "容器的证书与已信任的不同，请核对后重新信任",
  certificate_untrusted: "容器的证书尚未受信任，请核对后信任",
  connection_lost: "与容器的连接中断，请重试",
  local_network_denied: "未获得本地网络权限，请在系统设置中允许家仓访问本地网络",
  redirected: "容器地址被重定向到别处，请填写反向代理中为容器设置的端口",
  timeout: "连接容器超时，请确认防火墙和路由器放行了容器的端口",
  tls_failed: "容器的端口未使用 HTTPS，请将反向代理的来源协议设为 HTTPS",
  unreachable: "容器地址没有应答，请核对地址、端口和 DSM 的反向代理设置",
} as const satisfies Record<ConnectionErrorCode, string>;

export const companion = {
  errors: {
    ...responseErrors,
    ...connectionErrors,
    not_configured: "尚未填写助手容器的地址，请在 NAS 的设置中填写",
    https_required: "NAS 使用 HTTPS 时，助手容器也必须使用 HTTPS，请修改容器地址",
    not_running: "容器没有响应，请在 Docker 套件中确认它正在运行，并查看它的日志",
    invalid_response: "应答不完整，或此地址不是助手容器。请重试，或核对地址和端口",
    response_timeout: "容器响应超时，硬盘可能正在从休眠中唤醒，请重试",
    version_mismatch: "容器与应用的版本不匹配，请将两者都更新到最新版本",
  },
  setup: {
    title: "三步启用助手",
    description: "助手在 NAS 上的容器中运行，使用你自己的模型服务商。其他功能不需要它。",
    failedTitle: "无法连接助手容器",
    rejectedTitle: "容器无法验证你的登录",
    failedDescription: "其他功能不受影响。请对照以下各项检查。",
    enterAddress: "填写容器地址",
    editAddress: "修改容器地址",
    steps: {
      container: {
        title: "在 NAS 上运行容器",
        detail:
          "在 Docker 套件中导入家仓助手的映像，以只读方式挂载共享文件夹，并填写模型服务商的地址和密钥。",
      },
      reverseProxy: {
        title: "添加反向代理",
        detail:
          "在“控制面板 > Synology 应用程序门户”中，将 HTTPS 端口 5443 转发到 127.0.0.1:8790。",
      },
      address: {
        title: "在应用中填写地址",
        detail: "通常是 {{address}}。",
      },
      trustedProxy: {
        title: "信任本机代理",
        detail: "在“控制面板 > 安全性”中打开“信任的代理服务器”，添加 127.0.0.1。",
      },
      ipCheck: {
        title: "没有这一项时",
        detail: "在同一页勾选“忽略 IP 检查”。代价是登录凭据一旦泄露，在其他设备上也能使用。",
      },
      nasUrl: {
        title: "核对容器的设置",
        detail: "NAS_URL 必须指向你正在登录的这台 NAS。",
      },
    },
  },
  certificate: {
    title: "信任助手容器的证书？",
    description:
      "{{address}} 的证书尚未受信任。信任后，应用会把你在 NAS 上的登录凭据交给它，请先确认这是你的容器。",
    changedTitle: "容器的证书已更改，请核对后重新信任",
    changedDescription:
      "已阻止与 {{address}} 的连接。如果你没有更换或续期它的证书，可能有人正在冒充它，请不要信任。",
  },
  status: {
    connecting: "正在连接容器",
    connected: "容器已连接",
    indexing: "正在建立索引 {{indexedShareCount}} / {{shareCount}}",
    disconnected: "容器未连接",
  },
  details: {
    title: "助手容器",
    address: "地址",
    index: "文件索引",
    indexedShares: "已索引的共享文件夹",
    indexingHint: "现在就可以提问，但索引完成前结果可能不全。",
    fileCount: "文件数",
    indexedAt: "更新于",
    unmountedShares: "助手看不到 {{names}}。如有需要，请管理员将它们挂载到容器。",
    skippedNames: "有 {{nameCount}} 个名称不是 UTF-8 编码，未被索引。重命名后即可找到。",
    model: "模型",
    provider: "模型服务商",
    modelName: "模型名称",
    vision: "识别图片和视频",
    visionOn: "已配置",
    visionOff: "未配置",
    modelHint: "文件内容只在隐私规则允许时发送，每次都有外发记录。",
  },
} as const;
