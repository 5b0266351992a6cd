use std::collections::HashMap;
use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use serde::Deserialize;

const DEFAULT_LANGUAGE: &str = "en";

/// Keyed by primary language subtag: `pt` is Brazilian Portuguese and `zh` is Simplified Chinese.
/// All but English are model-translated.
static TRANSLATIONS: LazyLock<HashMap<String, Translation>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("translations.json"))
        .expect("translations.json matches Translation")
});

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Translation {
    sign_in: Email,
    deletion: Email,
}

#[derive(Deserialize)]
pub struct Email {
    pub subject: String,
    pub body: String,
}

pub fn render_sign_in_email(language: Option<&str>, code: &str) -> Email {
    fill_template(&get_translation(language).sign_in, "{code}", code)
}

pub fn render_deletion_email(language: Option<&str>, deletion_time: DateTime<Utc>) -> Email {
    let date = deletion_time.date_naive().to_string();
    fill_template(&get_translation(language).deletion, "{date}", &date)
}

fn fill_template(template: &Email, placeholder: &str, value: &str) -> Email {
    Email {
        subject: template.subject.clone(),
        body: template.body.replace(placeholder, value),
    }
}

fn get_translation(language: Option<&str>) -> &'static Translation {
    language
        .and_then(|tag| tag.split(['-', '_']).next())
        .and_then(|subtag| TRANSLATIONS.get(&subtag.to_ascii_lowercase()))
        .unwrap_or(&TRANSLATIONS[DEFAULT_LANGUAGE])
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn translates_every_language_of_the_app() {
        let english_subject = render_sign_in_email(None, "").subject;
        for language in [
            "de", "es", "fr", "it", "pt-BR", "pl", "ru", "ja", "ko", "zh-Hans", "ar",
        ] {
            assert_ne!(
                render_sign_in_email(Some(language), "").subject,
                english_subject,
                "{language}"
            );
        }
    }

    #[test]
    fn has_the_placeholder_in_every_body() {
        for (language, translation) in TRANSLATIONS.iter() {
            assert!(translation.sign_in.body.contains("{code}"), "{language}");
            assert!(translation.deletion.body.contains("{date}"), "{language}");
        }
    }

    #[test]
    fn falls_back_to_english() {
        assert_eq!(
            render_sign_in_email(Some("tlh"), "").subject,
            "Your Sixfold sign-in code"
        );
    }
}
