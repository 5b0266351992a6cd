//! Range queries over a file of `SHA1:COUNT` lines sorted by hash.
//!
//! Memory use does not depend on the file's size. The reads are short and positioned, and run on
//! the worker thread, because a thread handoff costs more than the whole search.

use std::fs::File;
use std::io;
use std::os::unix::fs::FileExt;
use std::path::Path;

use anyhow::{Context, ensure};

pub const PREFIX_LENGTH: usize = 5;
pub const HASH_LENGTH: usize = 40;
/// Holds the rest of one line and the whole of the next.
const PROBE_BYTE_COUNT: usize = 128;
const BLOCK_BYTE_COUNT: usize = 4096;
const SAMPLE_COUNT: u64 = 4096;

/// Upper-case hexadecimal digits.
pub type Prefix = [u8; PREFIX_LENGTH];

pub struct BreachDataset {
    file: File,
    byte_count: u64,
    /// The prefixes and offsets of evenly spaced lines, which replace the first steps of a search.
    samples: Vec<(Prefix, u64)>,
}

impl BreachDataset {
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        let describe_failure = || format!("cannot use BREACH_DATASET_PATH {}", path.display());
        let file = File::open(path).with_context(describe_failure)?;
        let byte_count = file.metadata()?.len();
        let mut dataset = Self {
            file,
            byte_count,
            samples: Vec::new(),
        };
        dataset.samples = dataset.read_samples().with_context(describe_failure)?;
        Ok(dataset)
    }

    /// Returns one `SUFFIX:COUNT\n` line for each hash that starts with `prefix`.
    pub fn read_range(&self, prefix: &Prefix) -> io::Result<Vec<u8>> {
        let mut range = Vec::new();
        let mut offset = self.find_offset_before(prefix)?;
        let mut buffer = [0; BLOCK_BYTE_COUNT];

        while offset < self.byte_count {
            for line in split_lines(self.read_whole_lines(offset, &mut buffer)?) {
                offset += line.len() as u64;
                match get_prefix(line) {
                    Some(line_prefix) if line_prefix > *prefix => return Ok(range),
                    Some(line_prefix) if line_prefix == *prefix => {
                        range.extend(
                            line[PREFIX_LENGTH..]
                                .trim_ascii_end()
                                .iter()
                                .map(u8::to_ascii_uppercase),
                        );
                        range.push(b'\n');
                    }
                    _ => {}
                }
            }
        }
        Ok(range)
    }

    /// Returns the start of a line at most about one block before the first line with `prefix`.
    fn find_offset_before(&self, prefix: &Prefix) -> io::Result<u64> {
        let (before, after) = self
            .samples
            .split_at(self.samples.partition_point(|(sample, _)| sample < prefix));
        let mut low = before.last().map_or(0, |&(_, offset)| offset);
        let mut high = after.first().map_or(self.byte_count, |&(_, offset)| offset);
        let mut buffer = [0; PROBE_BYTE_COUNT];

        while high - low > BLOCK_BYTE_COUNT as u64 {
            let middle = low.midpoint(high);
            let (line_offset, line) = self.read_line_after(middle, &mut buffer)?;
            if get_prefix(line).is_some_and(|line_prefix| line_prefix < *prefix) {
                low = line_offset;
            } else {
                high = middle;
            }
        }
        Ok(low)
    }

    /// Returns the first line that starts after `offset`, which is empty at the end of the file.
    fn read_line_after<'a>(
        &self,
        offset: u64,
        buffer: &'a mut [u8],
    ) -> io::Result<(u64, &'a [u8])> {
        let mut lines = split_lines(self.read_whole_lines(offset, buffer)?);
        let skipped_byte_count = lines.next().map_or(0, <[u8]>::len);
        Ok((
            offset + skipped_byte_count as u64,
            lines.next().unwrap_or_default(),
        ))
    }

    /// Fills `buffer` from `offset`, and returns it up to the last line end.
    fn read_whole_lines<'a>(&self, offset: u64, buffer: &'a mut [u8]) -> io::Result<&'a [u8]> {
        let remaining_byte_count = self.byte_count - offset;
        if remaining_byte_count <= buffer.len() as u64 {
            let tail = &mut buffer[..remaining_byte_count as usize];
            self.file.read_exact_at(tail, offset)?;
            return Ok(tail);
        }
        self.file.read_exact_at(buffer, offset)?;
        let last_line_end = memchr::memrchr(b'\n', buffer)
            .ok_or_else(|| io::Error::other(format!("line at byte {offset} is not SHA1:COUNT")))?;
        Ok(&buffer[..=last_line_end])
    }

    /// Also detects a wrong file, such as the corpus in its NTLM or by-prevalence edition, which
    /// would otherwise report every password as not breached.
    fn read_samples(&self) -> anyhow::Result<Vec<(Prefix, u64)>> {
        ensure!(
            self.byte_count > HASH_LENGTH as u64,
            "file contains no SHA1:COUNT line"
        );
        let mut samples = Vec::new();
        let mut buffer = [0; PROBE_BYTE_COUNT];

        for sample_index in 0..SAMPLE_COUNT {
            let sample_offset = self.byte_count * sample_index / SAMPLE_COUNT;
            let (offset, line) = self.read_line_after(sample_offset, &mut buffer)?;
            if let Some(prefix) = get_prefix(line) {
                ensure!(
                    line.get(HASH_LENGTH) == Some(&b':'),
                    "line at byte {offset} is not SHA1:COUNT"
                );
                samples.push((prefix, offset));
            }
        }
        ensure!(samples.is_sorted(), "file is not sorted by hash");
        Ok(samples)
    }
}

/// Splits after each line feed, retaining it.
fn split_lines(mut bytes: &[u8]) -> impl Iterator<Item = &[u8]> {
    std::iter::from_fn(move || {
        let line_length = memchr::memchr(b'\n', bytes).map_or(bytes.len(), |index| index + 1);
        bytes
            .split_off(..line_length)
            .filter(|line| !line.is_empty())
    })
}

fn get_prefix(line: &[u8]) -> Option<Prefix> {
    line.first_chunk()
        .map(|prefix: &Prefix| prefix.map(|digit| digit.to_ascii_uppercase()))
}

#[cfg(test)]
mod tests {
    use rand::rngs::StdRng;
    use rand::{Rng, SeedableRng};

    use super::*;

    fn open_text(text: &str) -> anyhow::Result<BreachDataset> {
        let file = tempfile::NamedTempFile::new()?;
        std::fs::write(&file, text)?;
        BreachDataset::open(file.path())
    }

    /// Prefixes 00001 to 00040, with ranges from empty to several blocks long.
    fn generate_sorted_lines() -> Vec<String> {
        let mut random = StdRng::seed_from_u64(1);
        let mut lines = Vec::new();
        for prefix in 1..=0x40 {
            for _ in 0..[2, 0, 1, 300][prefix % 4] {
                let (suffix, count) = (random.random::<u128>(), random.random_range(1..50_000_000));
                lines.push(format!("{prefix:05X}{suffix:035X}:{count}"));
            }
        }
        lines.sort();
        lines
    }

    fn assert_matches_linear_scan(text: &str, lines: &[String]) {
        let mut dataset = open_text(text).unwrap();
        assert_ranges_match(&dataset, lines);

        // In a large file, the samples are many blocks apart.
        dataset.samples.clear();
        assert_ranges_match(&dataset, lines);
    }

    fn assert_ranges_match(dataset: &BreachDataset, lines: &[String]) {
        for prefix in (0..=0x41).map(|prefix| format!("{prefix:05X}")) {
            let suffixes = lines.iter().filter_map(|line| line.strip_prefix(&prefix));
            let expected: String = suffixes.flat_map(|suffix| [suffix, "\n"]).collect();
            let range = dataset
                .read_range(prefix.as_bytes().try_into().unwrap())
                .unwrap();
            assert_eq!(
                String::from_utf8(range).unwrap(),
                expected,
                "prefix {prefix}"
            );
        }
    }

    #[test]
    fn finds_the_same_lines_as_a_linear_scan() {
        let lines = generate_sorted_lines();
        assert_matches_linear_scan(&(lines.join("\n") + "\n"), &lines);
    }

    #[test]
    fn reads_crlf_without_a_final_line_end() {
        let lines = generate_sorted_lines();
        assert_matches_linear_scan(&lines.join("\r\n"), &lines);
    }

    #[test]
    fn reads_lower_case_hashes() {
        let lines = generate_sorted_lines();
        assert_matches_linear_scan(&lines.join("\n").to_lowercase(), &lines);
    }

    #[test]
    fn rejects_an_unsorted_file() {
        let mut lines = generate_sorted_lines();
        lines.reverse();
        let error = open_text(&lines.join("\n")).err().unwrap();
        assert!(format!("{error:#}").contains("not sorted"));
    }

    #[test]
    fn rejects_a_file_of_another_hash_length() {
        let error = open_text(&format!("{:032X}:1\n", 1).repeat(10))
            .err()
            .unwrap();
        assert!(format!("{error:#}").contains("not SHA1:COUNT"));
    }
}
