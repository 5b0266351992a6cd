import type { MessageDescriptor } from '@lingui/core'
import { msg, t } from '@lingui/core/macro'
import type { ImportSource } from '@sixfold/vault-core/importers/sources'

const PRODUCT_NAMES: Record<Exclude<ImportSource, 'uriList'>, string> = {
  googleAuthenticator: 'Google Authenticator',
  twoFas: '2FAS',
  aegis: 'Aegis',
  andOtp: 'andOTP',
  bitwardenAuthenticator: 'Bitwarden Authenticator',
  enteAuth: 'Ente Auth',
  freeOtp: 'FreeOTP',
  freeOtpPlus: 'FreeOTP+',
  lastPassAuthenticator: 'LastPass Authenticator',
  protonAuthenticator: 'Proton Authenticator',
  raivo: 'Raivo',
  steam: 'Steam Guard',
  stratum: 'Stratum',
  winAuth: 'WinAuth',
  onePassword: '1Password',
  applePasswords: 'Apple Passwords',
  bitwarden: 'Bitwarden',
  chrome: 'Google Chrome',
  dashlane: 'Dashlane',
  firefox: 'Firefox',
  keePassXc: 'KeePassXC',
  lastPass: 'LastPass',
  protonPass: 'Proton Pass',
  credentialExchange: 'Credential Exchange (CXF)'
}

export function getSourceName(source: ImportSource): string {
  return source === 'uriList' ? t`List of otpauth links` : PRODUCT_NAMES[source]
}

export const EXPORT_INSTRUCTIONS: Record<ImportSource, MessageDescriptor> = {
  googleAuthenticator: msg`Open the menu, tap Transfer accounts, then Export accounts. Scan each QR code that it shows.`,
  twoFas: msg`Open Settings, then 2FAS Backup, and export to a file.`,
  aegis: msg`Open Settings, then Import & Export, and export as Aegis JSON.`,
  andOtp: msg`Open Backup and create a plain or password-protected file. OpenPGP files can’t be read.`,
  bitwardenAuthenticator: msg`Open Settings, tap Export and choose JSON or CSV.`,
  enteAuth: msg`Open the menu, then Data, and export your codes, encrypted or as plain text.`,
  freeOtp: msg`Open the menu and tap Backup. You’ll need the backup password that you set in FreeOTP.`,
  freeOtpPlus: msg`Open the menu, tap Export and choose JSON, without encryption.`,
  lastPassAuthenticator: msg`Open Settings, then Transfer accounts, and export them to a file.`,
  protonAuthenticator: msg`Open Settings and tap Export, with or without a password.`,
  raivo: msg`In Settings, export to a ZIP archive. Unzip it, then choose raivo-otp-export.json.`,
  steam: msg`Choose an unencrypted .maFile from Steam Desktop Authenticator or steamguard-cli.`,
  stratum: msg`Open the menu, tap Back up and save to a file. Authenticator Pro backups work too.`,
  winAuth: msg`Click the cog, then Export, and save a text file without a password.`,
  uriList: msg`Many apps can export a text file with one otpauth:// link on each line.`,
  onePassword: msg`In the desktop app, choose File, then Export. 1PUX holds more than CSV.`,
  applePasswords: msg`In Passwords on a Mac, choose File, then Export All Passwords. On an iPhone, export from Safari’s settings and unzip the file.`,
  bitwarden: msg`Choose Export vault, then JSON, which includes passkeys. If you encrypt it, pick Password protected.`,
  chrome: msg`Open Password Manager, then Settings, and export your passwords. Edge and Brave files work too.`,
  dashlane: msg`In the web app, open Settings, then Export data, and export to CSV. Choose the ZIP file.`,
  firefox: msg`On a computer, open Passwords, then the menu, and choose Export passwords.`,
  keePassXc: msg`Choose Database, then Export, then CSV File.`,
  lastPass: msg`In your web vault, open Advanced Options and choose Export.`,
  protonPass: msg`Open Settings, then Export, and choose ZIP, which includes passkeys. PGP files can’t be read.`,
  credentialExchange: msg`Choose a JSON file in the FIDO Credential Exchange Format.`
}
