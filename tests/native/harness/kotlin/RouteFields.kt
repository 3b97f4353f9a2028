import app.homebay.nasproxy.core.*

/** A flattened object, whose keys are paths such as `upstream/host`. The JDK has no JSON parser. */
private typealias Fields = Map<String, String>

private fun Fields.getObject(name: String): Fields =
  filterKeys { it.startsWith("$name/") }.mapKeys { it.key.removePrefix("$name/") }

private fun parseUpstream(fields: Fields) =
  Upstream(
    fields.getValue("host"),
    fields.getValue("port").toInt(),
    TrustPolicy.parse(fields.getValue("trust/mode"), fields["trust/sha256"].orEmpty()),
  )

private fun parseResource(fields: Fields) =
  Resource(
    fields["target"],
    fields["sizeBytes"]?.toLong(),
    fields["body"],
    fields.getObject("headers"),
  )

/** [arguments] alternates paths and values. */
fun parseRoute(arguments: List<String>): Route {
  val fields = arguments.chunked(2).associate { (path, value) -> path to value }
  val resources = fields.getObject("resources")
  val resourceNames = resources.keys.map { it.substringBefore('/') }
  return Route(
    token = fields.getValue("token"),
    scope = Scope.valueOf(fields.getValue("scope").uppercase()),
    upstream = parseUpstream(fields.getObject("upstream")),
    headers = fields.getObject("headers"),
    query = fields["query"].orEmpty(),
    bodyPrefix = fields["bodyPrefix"].orEmpty(),
    bodySuffix = fields["bodySuffix"].orEmpty(),
    resources =
      resourceNames.associateWith { parseResource(resources.getObject(it)) }.ifEmpty { null },
  )
}
