fn main() {
    // `embed_migrations!` does not make Cargo track the directory.
    println!("cargo:rerun-if-changed=migrations");
}
