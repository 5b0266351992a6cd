use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CustomExtension, DnType, IsCa, Issuer, KeyPair,
    KeyUsagePurpose,
};
use serde_json::Value;

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const RECEIPT_SIGNER_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [0x05, 0x00];

/// Signs as the App Store does, under a new root certificate.
pub struct TransactionSigner {
    pub root_certificate: Vec<u8>,
    header: Header,
    key: EncodingKey,
}

impl TransactionSigner {
    pub fn generate() -> Self {
        let root_key = KeyPair::generate_for(&rcgen::PKCS_ECDSA_P384_SHA384).unwrap();
        let intermediate_key = KeyPair::generate_for(&rcgen::PKCS_ECDSA_P384_SHA384).unwrap();
        let leaf_key = KeyPair::generate_for(&rcgen::PKCS_ECDSA_P256_SHA256).unwrap();
        let root_parameters = build_parameters("root", true, None);
        let intermediate_parameters =
            build_parameters("intermediate", true, Some(INTERMEDIATE_OID));

        let root = root_parameters.self_signed(&root_key).unwrap();
        let intermediate = intermediate_parameters
            .signed_by(&intermediate_key, &Issuer::new(root_parameters, root_key))
            .unwrap();
        let leaf = build_parameters("leaf", false, Some(RECEIPT_SIGNER_OID))
            .signed_by(
                &leaf_key,
                &Issuer::new(intermediate_parameters, intermediate_key),
            )
            .unwrap();

        let chain = [&leaf, &intermediate, &root];
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            chain
                .map(|certificate| base64_simd::STANDARD.encode_to_string(certificate.der()))
                .into(),
        );
        let key = EncodingKey::from_ec_pem(leaf_key.serialize_pem().as_bytes()).unwrap();
        Self {
            root_certificate: root.der().to_vec(),
            header,
            key,
        }
    }

    pub fn sign_payload(&self, payload: &Value) -> String {
        jsonwebtoken::encode(&self.header, payload, &self.key).unwrap()
    }
}

fn build_parameters(name: &str, is_authority: bool, oid: Option<&[u64]>) -> CertificateParams {
    let mut parameters = CertificateParams::default();
    parameters.distinguished_name.push(DnType::CommonName, name);
    parameters
        .custom_extensions
        .extend(oid.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.into())));
    if is_authority {
        parameters.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
        parameters.key_usages = vec![KeyUsagePurpose::KeyCertSign];
    }
    parameters
}
