use serde_json::json;

use crate::support::TestApp;

/// SHA-1 of `password123`.
const HASH: &str = "CBFDAC6008F9CAB4083784CBD1874F76618D2A97";

#[tokio::test]
async fn finds_a_common_password_by_a_prefix_in_either_case() {
    let app = TestApp::start().await;

    for prefix in ["CBFDA", "cbfda"] {
        let response = app
            .server
            .post("breach/range", json!({ "prefix": prefix }))
            .await;
        assert!(
            response
                .text
                .lines()
                .any(|line| line == format!("{}:1", &HASH[5..]))
        );
    }
}

#[tokio::test]
async fn pads_a_range_with_well_formed_zero_count_lines() {
    let app = TestApp::start().await;

    let response = app
        .server
        .post("breach/range", json!({ "prefix": "CBFDA" }))
        .await;

    let suffixes: Vec<_> = response
        .text
        .lines()
        .filter_map(|line| line.strip_suffix(":0"))
        .collect();
    assert_eq!(suffixes.len(), 99);
    assert!(suffixes.iter().all(|suffix| suffix.len() == 35 && suffix.bytes().all(|byte| byte.is_ascii_hexdigit())));
}

#[tokio::test]
async fn reads_the_configured_dataset() {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, format!("{HASH}:251682\r\n")).unwrap();
    let app = TestApp::start_with(&[("BREACH_DATASET_PATH", file.path().to_str().unwrap())]).await;

    let response = app
        .server
        .post("breach/range", json!({ "prefix": "CBFDA" }))
        .await;

    assert!(
        response
            .text
            .starts_with(&format!("{}:251682\n", &HASH[5..]))
    );
}

#[tokio::test]
async fn rejects_anything_but_five_hexadecimal_digits() {
    let app = TestApp::start().await;

    for prefix in ["", "CBFD", HASH, "CBFDG", "../..", "CBFé"] {
        let response = app
            .server
            .post("breach/range", json!({ "prefix": prefix }))
            .await;
        response.assert_error(400, "BAD_REQUEST");
    }
}
