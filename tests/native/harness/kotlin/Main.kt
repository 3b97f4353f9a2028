// Runs the Kotlin core on the JVM. harnessProcess.ts describes the protocol.
import app.homebay.nasproxy.core.*
import app.homebay.nasproxy.exemptLoopbackFromHttpProxy
import java.io.File
import java.net.DatagramSocket
import java.net.InetAddress
import java.net.ProxySelector
import java.net.ServerSocket
import java.net.Socket
import java.net.URI
import java.net.URLDecoder
import java.security.KeyStore
import java.security.cert.CertificateFactory
import kotlin.concurrent.thread
import kotlin.system.exitProcess

private class LoopbackTransport : Transport {
  val serverSockets = mutableListOf<ServerSocket>()

  override fun getWifiAddress(): InetAddress = InetAddress.getByName("127.0.0.1")

  override fun createSocket(address: InetAddress) = Socket()

  override fun createServerSocket() = ServerSocket().also { serverSockets.add(it) }
}

private val transport = LoopbackTransport()

private fun createTrustStore(pem: String) =
  KeyStore.getInstance(KeyStore.getDefaultType()).apply {
    load(null)
    val factory = CertificateFactory.getInstance("X.509")
    setCertificateEntry("root", factory.generateCertificate(pem.byteInputStream()))
  }

private fun encodeJson(value: Any?): String =
  when (value) {
    is Map<*, *> ->
      value.entries.joinToString(",", "{", "}") { "\"${it.key}\":${encodeJson(it.value)}" }
    is List<*> -> value.joinToString(",", "[", "]", transform = ::encodeJson)
    is String -> value.asIterable().joinToString("", "\"", "\"") { "\\u%04x".format(it.code) }
    Unit -> "null"
    else -> value.toString()
  }

private fun sendMessage(vararg fields: Pair<String, Any?>) =
  println(encodeJson(fields.toMap().filterValues { it != null }))

private fun sendFailure(token: String, failure: ProxyFailure) =
  sendMessage(
    "token" to token,
    "code" to failure.code.value,
    "presentedSha256" to failure.presentedSha256,
  )

/** Open file descriptors, plus threads that are inside the core. */
private fun countResources() =
  File("/dev/fd").list()!!.size +
    Thread.getAllStackTraces().values.count { stack -> stack.any { "nasproxy" in it.className } }

/** Uses the properties that Android sets for a Wi-Fi HTTP proxy with no exclusions. */
private fun selectProxyType(url: String): String {
  System.setProperty("http.proxyHost", "proxy.invalid")
  System.setProperty("http.nonProxyHosts", "")
  return ProxySelector.getDefault().select(URI(url)).single().type().name
}

private fun runCommand(server: ProxyServer, method: String, arguments: List<String>): Any =
  when (method) {
    "probeCertificate" ->
      server.probeCertificate(arguments[0], arguments[1].toInt()).let {
        mapOf("sha256" to it.sha256, "isSystemTrusted" to it.isSystemTrusted)
      }
    "setRoute" -> server.setRoute(parseRoute(arguments))
    "removeRoute" -> server.removeRoute(arguments[0])
    "restartListeners" -> mapOf("isPortRetained" to server.restartListeners())
    "searchSsdp" -> {
      val (host, port, timeoutMs) = arguments
      val search = SsdpSearch(host, port.toInt(), arguments.drop(3), timeoutMs.toInt())
      val replies = DatagramSocket(0, transport.getWifiAddress()).use { searchSsdp(search, it) }
      replies.map { mapOf("address" to it.address, "text" to it.text) }
    }
    "invalidateListeners" -> transport.serverSockets.forEach(ServerSocket::close)
    "countResources" -> countResources()
    "exemptLoopbackFromHttpProxy" -> exemptLoopbackFromHttpProxy()
    "selectProxyType" -> selectProxyType(arguments[0])
    else -> error("Unknown method $method")
  }

fun main(options: Array<String>) {
  val (timeoutMs, trustedCertificate) = options
  val server =
    ProxyServer(transport, timeoutMs.toLong(), createTrustStore(trustedCertificate), ::sendFailure)
  for (line in generateSequence(::readlnOrNull)) {
    val words = line.split(' ').map { URLDecoder.decode(it, "UTF-8") }
    val (id, method) = words
    thread {
      try {
        sendMessage("id" to id, "result" to runCommand(server, method, words.drop(2)))
      } catch (error: Exception) {
        val code = (error as? ProxyFailure)?.code?.value
        sendMessage("id" to id, "error" to "$error", "code" to code)
      }
    }
  }
  exitProcess(0)
}
