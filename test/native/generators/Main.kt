// Runs PinnedCodes.kt on the cases that checkGenerators.ts writes to standard input.

import app.sixfold.vault.pinnedcodes.PinnedCodes
import java.util.Base64

fun main() {
  for (line in generateSequence(::readlnOrNull)) {
    val (timeField, payloadField) = line.split(" ")
    val time = timeField.toLong()
    val entries = PinnedCodes.parsePayload(Base64.getDecoder().decode(payloadField).decodeToString())
    val rows = entries.map { "${it.issuer}|${PinnedCodes.formatCode(it.generateCode(time))}|${it.getExpiry(time)}" }
    // println would encode with the locale's charset.
    System.out.write((rows.joinToString("\t") + "\n").encodeToByteArray())
  }
  System.out.flush()
}
